{{define "title"}}{{.Data.Text.Title}}{{end}}

{{define "content"}}
{{$group := .Data.Group}}
<a class="button button-text back-link" href="/web/alerts">{{template "icon" "arrow-left"}}Alerts</a>
<div class="stack">
  {{template "alert-label" $group}}
  <h1>{{.Data.Text.Title}}</h1>
  {{if eq $group.ReleaseCount 1}}
  {{with $group.FirstAlert.Release}}
  <div class="panel">
    <a class="row" href="/web/releases/{{.ID}}">
      {{template "cover" getCoverPath .CoverKey}}
      <span class="row-body"><span class="row-title"><bdi>{{.Title}}</bdi></span><span class="caption"><bdi>{{$.Data.Artist.Name}}</bdi> · {{$.Data.Text.Summary}}</span></span>
      {{template "icon" "chevron-right"}}
    </a>
  </div>
  {{end}}
  {{else}}
  <p class="secondary"><bdi>{{.Data.Artist.Name}}</bdi> · {{.Data.Text.Summary}}</p>
  {{end}}
</div>

{{/* The evidence of a large group would push the next step out of sight. */}}
{{if eq (len .Data.Alerts) 1}}{{template "evidence-section" .}}{{template "next-step" .}}{{else}}{{template "next-step" .}}{{template "evidence-section" .}}{{end}}
{{end}}

{{define "evidence-section"}}
<section class="stack">
  <h2 class="section-label">Evidence</h2>
  <div class="panel list">
    {{range $index, $alert := .Data.Alerts}}
    {{if eq (len $.Data.Alerts) 1}}{{template "evidence" .}}{{else}}
    <details {{if eq $index 0}}open{{end}}>
      <summary class="row">
        <span class="platform-mark">{{template "icon" .Platform}}</span>
        <span class="row-body">{{(describeAlert .).Title}}</span>
        {{template "icon" "chevron-down"}}
      </summary>
      {{template "evidence" .}}
    </details>
    {{end}}
    {{end}}
  </div>
  {{template "pagination" .Data.Pagination}}
</section>
{{end}}

{{define "next-step"}}
{{$group := .Data.Group}}
<form class="stack" method="post" action="/web/alerts/{{$group.ID}}">
  <h2 class="section-label">Next step</h2>
  <p>{{.Data.Advice}}</p>
  <fieldset class="actions" {{if .IsReadOnly}}disabled{{end}}>
    <a class="button button-filled" href="stillspin://alert-groups/{{$group.ID}}">{{template "icon" "cellphone"}}Open in the app</a>
    {{if eq $group.State "open"}}
    <input type="hidden" name="detectedUntil" value="{{.Data.DetectedUntil}}">
    <button class="button" name="action" value="resolved">Mark resolved</button>
    <button class="button button-quiet" name="action" value="dismissed">Dismiss</button>
    {{if eq $group.Kind "foreign_release"}}
    <button class="button button-quiet" name="action" value="mine">This is mine</button>
    <button class="button button-quiet" name="action" value="featured">I’m featured on it</button>
    {{end}}
    {{end}}
  </fieldset>
</form>
{{end}}
