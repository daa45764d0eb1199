{{define "title"}}Setup{{end}}

{{define "content"}}
<div class="stack">
  {{if .Data.PendingCount}}
  <h1>Finish setup</h1>
  <p class="secondary">{{formatCount .Data.PendingCount "more step"}} and we’ll start watching your music.</p>
  {{else}}
  <h1>You’re all set</h1>
  <p class="secondary">Go back to the Stillspin app to see where your releases are live.</p>
  {{end}}
  <div class="bar">{{range .Data.Steps}}<span {{if .IsDone}}class="is-done"{{end}}></span>{{end}}</div>
  <ol class="panel list">
    {{range .Data.Steps}}
    <li>
      <a class="row" href="{{.Path}}">
        {{if .IsDone}}{{template "icon" "check-circle"}}{{else}}{{template "icon" "circle-outline"}}{{end}}
        <span class="row-body"><span class="row-title">{{.Title}}</span><span class="caption"><bdi>{{.Caption}}</bdi></span></span>
        {{if .IsDone}}<span class="caption">Done</span>{{else}}<span class="visually-hidden">Pending</span>{{template "icon" "chevron-right"}}{{end}}
      </a>
    </li>
    {{end}}
  </ol>
  <div class="actions">
    <a class="button button-filled" href="{{or .Data.NextPath "/web/releases"}}">{{if .Data.PendingCount}}Continue{{else}}See your releases{{end}}</a>
  </div>
</div>
{{end}}
