{{define "title"}}Artists{{end}}

{{define "content"}}
{{$isPartial := or .Data.Query .Data.Pagination.FirstPath}}
{{if or .Data.Rows $isPartial}}
<div class="stack">
  <div class="spread">
    <h1>Artists</h1>
    {{if not .IsReadOnly}}<a class="button" href="#name">{{template "icon" "plus"}}New artist</a>{{end}}
  </div>
  {{if or $isPartial (gt (len .Data.Rows) 1)}}
  <form class="input-frame" role="search" action="/web/artists">
    {{template "icon" "magnify"}}
    <input class="input" type="search" name="q" value="{{.Data.Query}}" placeholder="Search artists" aria-label="Search artists">
  </form>
  {{end}}
  {{with .Data.Rows}}{{template "rows" .}}{{else}}
  <div class="stack hero">
    {{template "icon" "magnify"}}
    <h2>No artists match</h2>
    <p class="secondary">Try part of the name.</p>
    <a class="button" href="/web/artists">Show all artists</a>
  </div>
  {{end}}
  {{template "pagination" .Data.Pagination}}
</div>
{{if not .IsReadOnly}}
<section class="stack">
  <h2 class="section-label">New artist</h2>
  {{template "new-artist" .}}
</section>
{{end}}
{{else}}
<div class="stack stack-tight">
  <h1>Add an artist</h1>
  <p class="secondary">Whose music should we watch? You can add more artists later.</p>
</div>
{{template "new-artist" .}}
{{end}}
{{end}}

{{define "rows"}}
<ul class="list">
  {{range .}}
  <li>
    <a class="row" href="/web/artists/{{.ID}}">
      {{template "cover" .CoverPath}}
      <span class="row-body">
        <span class="row-title"><bdi>{{.Name}}</bdi></span>
        {{if .ReleaseCount}}
        <span class="caption"><span class="dot tone-{{.Status}}"></span> {{.Summary}} · <span class="no-wrap">{{formatCount .ReleaseCount "release"}}</span></span>
        {{else}}<span class="caption">No releases imported yet</span>{{end}}
      </span>
      {{template "icon" "chevron-right"}}
    </a>
  </li>
  {{end}}
</ul>
{{end}}

{{define "new-artist"}}
<form method="post" action="/web/artists">
  <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
    {{template "artist-name-field" .Form.GetField "name"}}
    <div class="actions"><button class="button button-filled">Add artist</button></div>
  </fieldset>
</form>
{{end}}
