{{define "title"}}Open your release{{end}}

{{define "content"}}
<div class="stack hero">
  {{template "disc"}}
  <h1>Open your release</h1>
  <p class="secondary">The app shows where it’s live, with a link to each platform.</p>
</div>
<div class="stack">
  <a class="button button-filled" href="stillspin://releases/{{.Data}}">{{template "icon" "cellphone"}}Open in the app</a>
  <a class="button" href="/web/releases/{{.Data}}">View on the website</a>
</div>
{{end}}
