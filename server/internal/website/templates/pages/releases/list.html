{{define "title"}}Releases by {{.Data.Artist.Name}}{{end}}

{{define "content"}}
{{$path := getArtistPath .Data.Artist.ID}}
{{$hasCatalog := or .Data.Rows .Data.Query .Data.Pagination.FirstPath}}
<div class="stack">
  <div>
    <div class="spread">
      <h1>Releases</h1>
      {{if and $hasCatalog (not .IsReadOnly)}}<a class="button" href="{{$path}}/import">{{template "icon" "tray-arrow-down"}}Import</a>{{end}}
    </div>
    {{template "artist-menu" .Data.ArtistLinks}}
  </div>
  {{if $hasCatalog}}
  <form class="input-frame" role="search" action="{{$path}}/releases">
    {{template "icon" "magnify"}}
    <input class="input" type="search" name="q" value="{{.Data.Query}}" placeholder="Title, track, UPC or ISRC" aria-label="Search releases">
  </form>
  {{end}}
  {{if .Data.Rows}}
  <ul class="list">
    {{range .Data.Rows}}
    <li>
      <a class="row row-large" href="/web/releases/{{.ID}}">
        {{template "cover" getCoverPath .CoverKey}}
        <span class="row-body">
          <span class="row-title"><bdi>{{.Title}}</bdi></span>
          <span class="caption">{{getReleaseTypeLabel .Type}} · {{formatReleaseDate .OriginalDate}}</span>
          <span class="bar">{{range .Conditions}}<span class="is-{{.}}"></span>{{end}}</span>
          <span class="status {{with .Tone}}tone-{{.}}{{end}}">{{.CoverageText}}</span>
        </span>
      </a>
    </li>
    {{end}}
  </ul>
  {{else if $hasCatalog}}
  <div class="stack hero">
    {{template "icon" "magnify"}}
    <h2>No releases match</h2>
    <p class="secondary">Try part of a title or track name, a UPC or an ISRC.</p>
    <a class="button" href="{{$path}}/releases">Show all releases</a>
  </div>
  {{else}}
  <div class="stack hero">
    {{template "icon" "album"}}
    <h2>No releases imported yet</h2>
    <p class="secondary">Paste a link to your artist page and we’ll find them for you.</p>
    <a class="button button-filled" href="{{$path}}/import">Import releases</a>
  </div>
  {{end}}
  {{template "pagination" .Data.Pagination}}
</div>
{{end}}
