{{define "title"}}Something went wrong on our side{{end}}

{{define "content"}}
<div class="stack hero tone-grey">
  {{template "disc"}}
  <h1>{{template "title"}}</h1>
  <p class="secondary" role="alert">
    {{if .Data.IsUpload}}We couldn’t take your file. Nothing was imported.
    {{else if .Data.IsWrite}}We can’t tell whether that was saved. What you entered is kept on this page, so you can send it again.
    {{else}}We couldn’t load this page. Try again in a moment.{{end}}
  </p>
</div>
<form class="actions actions-centered" method="post" action="{{.Data.Path}}">
  {{if and .Data.IsWrite (not .Data.IsUpload)}}
  {{range $name, $values := .Data.Values}}{{range $values}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}
  <button class="button button-filled">{{template "icon" "refresh"}}Send it again</button>
  {{else}}
  <a class="button button-filled" href="{{.Data.Path}}">{{template "icon" "refresh"}}Try again</a>
  {{end}}
  <a class="button button-quiet" href="/web/">Go to your workspace</a>
</form>
{{end}}
