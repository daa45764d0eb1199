{{define "title"}}Remove {{.Data.Name}}{{end}}

{{define "content"}}
<h1>Remove <bdi>{{.Data.Name}}</bdi>?</h1>
<div class="panel stack">
  <ul class="bullets">
    <li>We stop watching this artist.</li>
    <li>Their releases, alerts, reports and moves are erased from Stillspin. This can’t be undone.</li>
    <li>The music stays on the streaming platforms.</li>
  </ul>
</div>
<form class="actions" method="post" action="{{getArtistPath .Data.ID}}/remove">
  <button class="button button-danger" {{if .IsReadOnly}}disabled{{end}}>Remove artist</button>
  <a class="button button-quiet" href="{{getArtistPath .Data.ID}}">Cancel</a>
</form>
{{end}}
