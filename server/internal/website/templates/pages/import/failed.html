{{define "title"}}The import didn’t finish{{end}}

{{define "content"}}
<div class="stack hero tone-red">
  {{template "icon" "alert-circle-outline"}}
  <h1>The import didn’t finish</h1>
  <p class="secondary" role="alert">{{.Data.Problem}}</p>
</div>
<form class="actions actions-centered" method="post" action="/web/imports/{{.Data.ID}}/retry">
  <button class="button button-filled" {{if .IsReadOnly}}disabled{{end}}>{{template "icon" "refresh"}}Try again</button>
  <a class="button button-quiet" href="{{getArtistPath .Data.ArtistID}}/import">Start over</a>
</form>
{{end}}
