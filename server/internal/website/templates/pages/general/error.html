{{define "title"}}{{.Data.Title}}{{end}}

{{define "content"}}
<div class="stack hero tone-grey">
  {{template "disc"}}
  <h1>{{.Data.Title}}</h1>
  <p class="secondary">{{.Data.Text}}</p>
  <a class="button" href="{{.Data.Link.Path}}">{{.Data.Link.Label}}</a>
</div>
{{end}}
