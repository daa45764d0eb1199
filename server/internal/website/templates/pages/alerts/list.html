{{define "title"}}Alerts{{end}}

{{define "content"}}
<div class="stack">
  <div>
    <div class="spread">
      <h1>Alerts</h1>
      {{if and .Data.UnreadRows (eq .Data.State "open")}}
      <form method="post" action="/web/alerts/read">
        <input type="hidden" name="artist" value="{{.Data.ArtistID}}">
        <input type="hidden" name="detectedUntil" value="{{.Data.LoadedAt}}">
        <button class="button button-text">Mark all read</button>
      </form>
      {{end}}
    </div>
    {{template "artist-menu" .Data.ArtistLinks}}
  </div>
  <nav class="chips" aria-label="Filter by state">
    {{range .Data.StateLinks}}<a class="chip" href="{{.Path}}" {{if .IsCurrent}}aria-current="true"{{end}}>{{.Label}}</a>{{end}}
  </nav>
</div>
{{with .Data.UnreadRows}}<section><h2 class="section-label">Unread</h2>{{template "rows" .}}</section>{{end}}
{{with .Data.ReadRows}}<section><h2 class="section-label">Read</h2>{{template "rows" .}}</section>{{end}}
{{if not (or .Data.UnreadRows .Data.ReadRows)}}
<div class="stack hero">
  {{template "icon" "bell-outline"}}
  <h2>No {{.Data.State}} alerts</h2>
  <p class="secondary">
    {{if eq .Data.State "open"}}When a check finds a takedown, a changed detail or music that isn’t yours, it shows up here.
    {{else}}Alerts stay here after they’re {{.Data.State}}.{{end}}
  </p>
</div>
{{end}}
{{template "pagination" .Data.Pagination}}
{{end}}

{{define "rows"}}
<ul class="list">
  {{range .}}
  <li>
    <a class="row" href="/web/alerts/{{.ID}}">
      {{if .FirstAlert.Release}}{{template "cover" getCoverPath .FirstAlert.Release.CoverKey}}
      {{else}}<span class="cover tone-{{getAlertTone .AlertGroup}}">{{template "icon" "account-question-outline"}}</span>{{end}}
      <span class="row-body">
        <span class="spread">
          {{template "alert-label" .AlertGroup}}
          {{if not .ReadAt}}<span class="dot"></span>{{end}}
        </span>
        <span class="row-title {{if .ReadAt}}is-read{{end}}">{{.Text.Title}}</span>
        <span class="caption">{{.Text.Summary}}</span>
        <span class="caption">{{with .ArtistName}}<bdi>{{.}}</bdi> · {{end}}<span class="no-wrap">{{formatDay .DetectedAt}}</span></span>
      </span>
    </a>
  </li>
  {{end}}
</ul>
{{end}}
