{{define "title"}}{{if .Data.Selectable}}Which of these are yours?{{else}}Nothing new to import{{end}}{{end}}

{{define "content"}}
{{$path := print "/web/imports/" .Data.Import.ID}}
{{$artistPath := getArtistPath .Data.Artist.ID}}
<a class="button button-text back-link" href="{{$artistPath}}/import">{{template "icon" "arrow-left"}}Start over</a>
<div class="stack stack-tight">
  <h1>{{template "title" .}}</h1>
  <p class="secondary">
    {{if .Data.Selectable}}Tick every release by <strong><bdi>{{.Data.Artist.Name}}</bdi></strong>. Leave out any you don’t recognize: if it’s on your profile, we’ll raise an alert for it.
    {{else if .Data.Imported}}Every release we found is already in the catalog.
    {{else}}We found no releases there. Try another link, a UPC list or a file.{{end}}
  </p>
</div>
{{template "problems" .}}

{{if or .Data.Selectable .Data.Import.Profile}}
<form method="post" action="{{$path}}">
  <fieldset class="stack" {{if .IsReadOnly}}disabled{{end}}>
    {{with .Data.Import.Profile}}
    {{$platform := $.Data.Import.Link.Platform}}
    <div class="panel">
      <label class="row">
        <span class="platform-mark">{{template "icon" $platform}}</span>
        <span class="row-body">
          <span class="row-title">Watch this {{$platform.DisplayName}} profile</span>
          {{if $.Data.IsProfileNameEqual}}<span class="caption"><bdi>{{.Name}}</bdi></span>
          {{else}}{{template "warning" print "It has another name: " .Name}}{{end}}
        </span>
        <input type="checkbox" name="profile" {{if $.Data.IsProfileChecked}}checked{{end}}>
      </label>
    </div>
    {{end}}
    {{with .Data.Selectable}}
    <section>
      <div class="spread">
        <h2 class="section-label">{{formatCount (len .) "release"}} found</h2>
        <div class="spread">
          <button hidden></button>
          <button class="button button-text" formaction="{{$path}}/selection" name="select" value="all" formnovalidate>Tick all</button>
          <button class="button button-text" formaction="{{$path}}/selection" name="select" value="none" formnovalidate>Clear</button>
        </div>
      </div>
      <ul class="list">{{range .}}{{template "candidate" .}}{{end}}</ul>
    </section>
    {{end}}
    <div class="action-bar stack stack-tight">
      {{if (.Form.GetField "items").Error}}{{template "field-error" .Form.GetField "items"}}
      {{else if .Form.HasErrors}}<p class="status tone-red">{{template "icon" "alert-circle-outline"}}<span>Nothing was imported yet. Correct the marked fields.</span></p>{{end}}
      <div class="actions"><button class="button button-filled">{{if .Data.Selectable}}Import ticked releases{{else}}Save profile{{end}}</button></div>
    </div>
  </fieldset>
</form>
{{else}}
<div class="actions"><a class="button" href="{{$artistPath}}/releases">See your releases</a></div>
{{end}}

{{with .Data.Imported}}
<section>
  <h2 class="section-label">Already imported</h2>
  <ul class="list">
    {{range .}}
    <li class="row">
      {{template "cover" getCoverPath .CoverKey}}
      <span class="row-body"><span class="row-title is-read"><bdi>{{.Title}}</bdi></span><span class="caption">UPC {{.UPC}}</span></span>
      {{template "icon" "check-circle"}}
    </li>
    {{end}}
  </ul>
</section>
{{end}}
{{end}}

{{define "problems"}}
{{if or .Data.Import.Problem .Data.UnreachablePlatforms}}
<form class="message tone-amber" method="post" action="/web/imports/{{.Data.Import.ID}}/retry">
  {{template "icon" "alert-circle-outline"}}
  <div>
    <p>{{.Data.Import.Problem}} {{with .Data.UnreachablePlatforms}}We couldn’t ask {{joinPlatformNames .}}, so some details may be missing.{{end}}</p>
    <button class="button button-text" {{if .IsReadOnly}}disabled{{end}}>{{template "icon" "refresh"}}Ask again</button>
  </div>
</form>
{{end}}
{{with .Data.ProblemCount}}
<details class="panel" {{if or (eq . 1) (not $.Data.Selectable)}}open{{end}}>
  <summary class="row"><span class="row-body">{{template "warning" print (formatCount . "problem") " to look at"}}</span>{{template "icon" "chevron-down"}}</summary>
  <ul class="bullets row-details">
    {{range $.Data.Import.RowErrors}}<li>{{.}}</li>{{end}}
    {{range $.Data.UnidentifiedRecordings}}
    {{$track := index .Tracks 0}}
    <li>
      Row {{.RowNumber}}: “<bdi>{{or $track.Title $track.ISRC}}</bdi>” has no usable UPC, and
      {{with .ListPlatforms "inconclusive"}}we couldn’t ask {{joinPlatformNames .}} for it.{{else}}we found no release with its ISRC.{{end}}
      <a class="no-wrap" href="{{getArtistPath $.Data.Artist.ID}}/releases/new?title={{or .Title $track.Title}}&amp;track-title-1={{$track.Title}}&amp;track-isrc-1={{$track.ISRC}}">Add it by hand</a>
    </li>
    {{end}}
  </ul>
</details>
{{end}}
{{end}}

{{define "warning"}}<span class="status tone-amber">{{template "icon" "alert-circle"}}<span>{{.}}</span></span>{{end}}

{{/* The argument is a candidateRow. */}}
{{define "candidate"}}
<li>
  <label class="row">
    {{template "cover" and .CoverURL (print "/web/imports/" .ImportID "/covers/" .ID)}}
    <span class="row-body">
      <span class="row-title"><bdi>{{or .Title .TitleField.Value "Title unknown"}}</bdi></span>
      <span class="caption">{{with .Type}}{{getReleaseTypeLabel .}} · {{end}}{{with .GetDate}}{{formatReleaseDate .}} · {{end}}<span class="no-wrap">{{formatCount (len .Tracks) "track"}}</span></span>
      <span class="caption">UPC {{.UPC}}</span>
      {{if .ExistingRelease}}<span class="status tone-green">{{template "icon" "check-circle"}}<span>Already imported. Tick it to add its missing tracks or cover.</span></span>{{end}}
      {{if eq .Warning "guest_appearance"}}{{template "warning" print "You appear on this release by " .ArtistName}}
      {{else if eq .Warning "other_artist"}}{{template "warning" print "Credited to " .ArtistName}}
      {{else if eq .Warning "wrong_credit"}}{{template "warning" "This raised a wrong-credit alert. Tick it only if it’s yours."}}
      {{else if eq .Warning "duplicate"}}{{template "warning" "Same title and tracks as another release"}}{{end}}
      {{if not (.HasOutcome "found")}}
      <span class="status">
        {{template "icon" "help-circle"}}
        <span>
          {{with .ListPlatforms "inconclusive"}}Couldn’t ask {{joinPlatformNames .}}.{{end}}
          {{with .ListPlatforms "absent"}}We searched {{joinPlatformNames .}} without finding it.{{end}}
          {{if .Tracks}}Check its track list after importing.{{else}}You can add its tracks after importing.{{end}}
        </span>
      </span>
      {{end}}
    </span>
    <input type="checkbox" name="items" value="{{.ID}}" {{if .IsChecked}}checked{{end}}>
  </label>
  {{if or .NeedsTitle .NeedsDate}}
  <div class="columns row-details" role="group" aria-label="Details for UPC {{.UPC}}">
    {{if .NeedsTitle}}{{with .TitleField}}
    <div class="field">
      <label for="{{.Name}}">Release title</label>
      <input class="input" dir="auto" value="{{.Value}}" autocomplete="off" {{template "field-attributes" .}}>
      {{template "field-error" .}}
    </div>
    {{end}}{{end}}
    {{if .NeedsDate}}{{with .DateField}}
    <div class="field">
      <label for="{{.Name}}">Original release date</label>
      <input class="input" type="date" value="{{.Value}}" {{template "field-attributes" .}}>
      {{template "field-error" .}}
    </div>
    {{end}}{{end}}
  </div>
  {{end}}
</li>
{{end}}
