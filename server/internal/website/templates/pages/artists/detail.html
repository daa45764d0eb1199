{{define "title"}}{{.Data.Artist.Name}}{{end}}

{{define "content"}}
{{$path := getArtistPath .Data.Artist.ID}}
<a class="button button-text back-link" href="/web/artists">{{template "icon" "arrow-left"}}Artists</a>
<div class="stack">
  <h1><bdi>{{.Data.Artist.Name}}</bdi></h1>
  <div class="actions">
    <a class="button" href="{{$path}}/releases">{{template "icon" "album"}}Releases</a>
    <a class="button" href="/web/alerts?artist={{.Data.Artist.ID}}">{{template "icon" "bell-outline"}}Alerts</a>
    {{if not .IsReadOnly}}<a class="button" href="{{$path}}/import">{{template "icon" "tray-arrow-down"}}Import releases</a>{{end}}
  </div>
</div>

<form class="stack" method="post" action="{{$path}}">
  <h2 class="section-label">Details</h2>
  <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
    {{template "artist-name-field" .Form.GetField "name"}}
    {{template "distributor-field" .Form.GetField "distributorId"}}
    <div class="actions"><button class="button button-filled">Save changes</button></div>
  </fieldset>
</form>

<section class="stack" id="profiles">
  <h2 class="section-label">Profile links</h2>
  <p class="secondary">We watch these profiles for music that isn’t yours. Checks find most of them from your releases.</p>
  <form method="post" action="{{$path}}/profiles">
    <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
      <div class="field">
        <label for="link">Link to your artist page on any platform</label>
        {{template "link-input" .Form.GetField "link"}}
      </div>
      <div class="actions"><button class="button">{{template "icon" "plus"}}Add profile</button></div>
    </fieldset>
  </form>
  <ul class="panel list">
    {{range .Data.Platforms}}
    {{$platform := .Platform}}
    {{range .Profiles}}
    <li class="row">
      <span class="platform-mark">{{template "icon" $platform}}</span>
      <span class="row-body">
        <span>{{$platform.DisplayName}}</span>
        <span class="caption">{{if .URL}}<a href="{{.URL}}" target="_blank" rel="noreferrer"><bdi>{{or .Name .ID}}</bdi></a>{{else}}<bdi>{{or .Name .ID}}</bdi>{{end}}</span>
      </span>
      {{if not $.IsReadOnly}}
      <a class="button button-text" href="{{$path}}/profiles/remove?platform={{$platform}}&amp;profile={{.ID}}" aria-label="Remove {{$platform.DisplayName}} profile {{.Name}}">Remove</a>
      {{end}}
    </li>
    {{else}}
    <li class="row">
      <span class="platform-mark">{{template "icon" $platform}}</span>
      <span class="row-body"><span>{{$platform.DisplayName}}</span><span class="caption">No profile, so we can’t spot wrong credits</span></span>
    </li>
    {{end}}
    {{end}}
  </ul>
</section>

{{if not .IsReadOnly}}
<div class="actions"><a class="button button-danger" href="{{$path}}/remove">{{template "icon" "delete-outline"}}Remove artist</a></div>
{{end}}
{{end}}
