{{define "title"}}Remove this {{.Data.Platform.DisplayName}} profile?{{end}}

{{define "content"}}
{{$path := getArtistPath .Data.ArtistID}}
<h1>{{template "title" .}}</h1>
<div class="panel stack">
  <ul class="bullets">
    <li>We stop watching <strong><bdi>{{.Data.Profile.Name}}</bdi></strong> there for music that isn’t yours, and close its wrong-credit alerts.</li>
    <li>Checks won’t add it back.{{with .Data.Profile.URL}} To watch it again, paste this link: <strong>{{.}}</strong>{{end}}</li>
  </ul>
</div>
<form class="actions" method="post" action="{{$path}}/profiles/remove?platform={{.Data.Platform}}&amp;profile={{.Data.Profile.ID}}">
  <button class="button button-danger" {{if .IsReadOnly}}disabled{{end}}>Remove profile</button>
  <a class="button button-quiet" href="{{$path}}#profiles">Cancel</a>
</form>
{{end}}
