{{define "title"}}{{if .Data.IsSaving}}Adding your releases{{else}}Finding your releases{{end}}{{end}}

{{define "content"}}
<div class="stack hero is-in-progress">
  {{template "disc"}}
  <h1>{{template "title" .}}</h1>
  <progress max="{{or .Data.TotalCount 1}}" value="{{.Data.DoneCount}}" aria-label="Import progress"></progress>
  <p role="status">{{if .Data.TotalCount}}{{.Data.DoneCount}} of {{.Data.TotalCount}} done{{else}}Reading the link…{{end}}</p>
  <p class="caption">You can leave this page. The import carries on, and you’ll find it again under Import releases.</p>
</div>
{{end}}
