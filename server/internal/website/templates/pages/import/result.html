{{define "title"}}{{with .Data.AddedCount}}{{formatCount . "release"}} imported{{else}}{{if .Data.HasUnverified}}Nothing was imported{{else}}Your catalog is up to date{{end}}{{end}}{{end}}

{{define "content"}}
{{$artistPath := getArtistPath .Data.Artist.ID}}
<div class="stack hero {{if .Data.HasUnverified}}tone-amber{{else}}tone-green{{end}}">
  {{if .Data.HasUnverified}}{{template "icon" "alert-circle-outline"}}{{else}}{{template "icon" "check"}}{{end}}
  <h1>{{template "title" .}}</h1>
  <p class="secondary" role="status">
    {{if .Data.HasUnverified}}Some releases weren’t imported, because no platform answered when we asked for their tracks.
    {{else if .Data.Artist.MonitoringOn}}We’ve started checking <bdi>{{.Data.Artist.Name}}</bdi>. Go back to the Stillspin app to see where each release is live.
    {{else}}Monitoring is off for <bdi>{{.Data.Artist.Name}}</bdi>. Turn it on in the app to start checks.{{end}}
  </p>
</div>
<form class="actions actions-centered" method="post" action="/web/imports/{{.Data.ImportID}}/retry">
  {{if .Data.HasUnverified}}<button class="button button-filled" {{if .IsReadOnly}}disabled{{end}}>{{template "icon" "refresh"}}Try again</button>{{end}}
  <a class="button {{if not .Data.HasUnverified}}button-filled{{end}}" href="{{$artistPath}}/releases">See your releases</a>
  {{if .Data.Artist.DistributorID}}<a class="button button-quiet" href="{{$artistPath}}/import">Import more</a>
  {{else}}<a class="button" href="{{$artistPath}}/distributor">Choose your distributor</a>{{end}}
</form>
{{with .Data.Candidates}}
<ul class="list">
  {{range .}}
  <li class="row">
    {{with .ExistingRelease}}{{template "cover" getCoverPath .CoverKey}}{{else}}{{template "cover" ""}}{{end}}
    <span class="row-body">
      <span class="row-title"><bdi>{{with .ExistingRelease}}{{.Title}}{{else}}{{.Title}}{{end}}</bdi></span>
      {{if eq .Result "unverified"}}
      <span class="status tone-red">{{template "icon" "close-circle"}}<span>Not imported. Couldn’t ask {{joinPlatformNames (.ListPlatforms "inconclusive")}}.</span></span>
      {{else}}
      <span class="status tone-green">
        {{template "icon" "check-circle"}}
        {{if eq .Result "added"}}Added with {{formatCount (len .Tracks) "track"}}{{else if eq .Result "completed"}}Missing details added{{else}}Already imported{{end}}
      </span>
      {{end}}
    </span>
  </li>
  {{end}}
</ul>
{{end}}
{{end}}
