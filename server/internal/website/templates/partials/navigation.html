{{/* The argument is a list of navigationLink. */}}
{{define "artist-menu"}}
{{if gt (len .) 1}}
<details class="menu">
  <summary>{{range .}}{{if .IsCurrent}}<bdi>{{.Label}}</bdi>{{end}}{{end}}<span class="visually-hidden">, switch artist</span>{{template "icon" "chevron-down"}}</summary>
  <ul class="panel list">
    {{range .}}
    <li><a class="row" href="{{.Path}}" {{if .IsCurrent}}aria-current="true"{{end}}><span class="row-body"><span><bdi>{{.Label}}</bdi></span></span>{{if .IsCurrent}}{{template "icon" "check"}}{{end}}</a></li>
    {{end}}
  </ul>
</details>
{{else}}
{{range .}}<p class="secondary"><bdi>{{.Label}}</bdi></p>{{end}}
{{end}}
{{end}}

{{define "pagination"}}
{{if or .FirstPath .NextPath}}
<nav class="actions" aria-label="Pages">
  {{with .FirstPath}}<a class="button button-quiet" href="{{.}}">First page</a>{{end}}
  {{with .NextPath}}<a class="button" href="{{.}}" rel="next">Next page</a>{{end}}
</nav>
{{end}}
{{end}}
