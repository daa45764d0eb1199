{{define "title"}}Open your alert{{end}}

{{define "content"}}
<div class="stack hero">
  {{template "disc"}}
  <h1>Open your alert</h1>
  <p class="secondary">The app shows the evidence and drafts the report for you. You can also read it here.</p>
</div>
<div class="stack">
  <a class="button button-filled" href="stillspin://alert-groups/{{.Data}}">{{template "icon" "cellphone"}}Open in the app</a>
  <a class="button" href="/web/alerts/{{.Data}}">View on the website</a>
</div>
{{end}}
