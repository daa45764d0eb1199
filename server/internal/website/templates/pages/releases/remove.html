{{define "title"}}Remove {{.Data.Title}}{{end}}

{{define "content"}}
<h1>Remove <bdi>{{.Data.Title}}</bdi>?</h1>
<div class="panel stack">
  <ul class="bullets">
    <li>We stop watching it, and erase its history, alerts and moves. This can’t be undone.</li>
    <li>It stays on the streaming platforms. If it’s on your profile, the next check reports it as music that isn’t yours.</li>
  </ul>
</div>
<form class="actions" method="post" action="/web/releases/{{.Data.ID}}/remove">
  <button class="button button-danger" {{if .IsReadOnly}}disabled{{end}}>Remove release</button>
  <a class="button button-quiet" href="/web/releases/{{.Data.ID}}">Cancel</a>
</form>
{{end}}
