{{define "title"}}{{with .Data.Release}}{{.Title}}{{else}}Add a release by hand{{end}}{{end}}

{{define "content"}}
<a class="button button-text back-link" href="{{getArtistPath .Data.ArtistID}}/releases">{{template "icon" "arrow-left"}}Releases</a>
{{with .Data.Release}}
<div class="row row-large">
  {{template "cover" getCoverPath .CoverKey}}
  <div class="row-body">
    <h1><bdi>{{.Title}}</bdi></h1>
    <p class="caption">Corrections change only what Stillspin looks for, not what the platforms show.</p>
  </div>
</div>
{{else}}
<div class="stack stack-tight">
  <h1>Add a release by hand</h1>
  <p class="secondary">For a release by <strong><bdi>{{.Data.ArtistName}}</bdi></strong> that isn’t out yet, or has already been taken down. With a future date, we’ll tell you if it doesn’t arrive on the day.</p>
</div>
{{end}}
{{if .Form.HasErrors}}
<div class="message tone-red">{{template "icon" "alert-circle-outline"}}<div>Nothing was saved yet. Correct the marked fields.</div></div>
{{end}}

<form method="post" action="{{.Data.Path}}">
  <fieldset class="stack stack-loose" {{if .IsReadOnly}}disabled{{end}}>
    {{/* The Enter key activates the first submit button. */}}
    <button hidden></button>
    {{template "details" .Form}}
    <section class="stack">
      <h2 class="section-label">Tracks</h2>
      <p class="caption">List every track, so that we never mistake one for someone else’s. Empty both fields to remove a track.</p>
      {{range .Data.Tracks}}{{template "track" .}}{{end}}
      <div><button class="button button-text" name="addTrack" value="true" formnovalidate>{{template "icon" "plus"}}Add a track</button></div>
    </section>
    <div class="actions">
      <button class="button button-filled">{{if .Data.Release}}Save changes{{else}}Add release{{end}}</button>
      {{if and .Data.Release (not .IsReadOnly)}}<a class="button button-danger" href="{{.Data.Path}}/remove">{{template "icon" "delete-outline"}}Remove release</a>{{end}}
    </div>
  </fieldset>
</form>
{{end}}

{{define "details"}}
<section class="stack">
  <h2 class="section-label">Details</h2>
  {{with .GetField "title"}}
  <div class="field">
    <label for="{{.Name}}">Release title</label>
    <input class="input" dir="auto" value="{{.Value}}" autocomplete="off" required {{template "field-attributes" .}}>
    {{template "field-error" .}}
  </div>
  {{end}}
  <div class="columns">
    {{with .GetField "upc"}}
    <div class="field">
      <label for="{{.Name}}">UPC</label>
      <input class="input" inputmode="numeric" value="{{.Value}}" autocomplete="off" required {{template "field-attributes" .}}>
      {{template "field-error" .}}
    </div>
    {{end}}
    {{with .GetField "originalDate"}}
    <div class="field">
      <label for="{{.Name}}">Original release date</label>
      {{/* A date input cannot hold a year or a month alone. */}}
      <input class="input" type="{{if eq (len .Value) 4 7}}text{{else}}date{{end}}" value="{{.Value}}" required {{template "field-attributes" .}}>
      {{template "field-error" .}}
    </div>
    {{end}}
  </div>
  <div class="columns">
    {{with $field := .GetField "type"}}
    <div class="field">
      <label for="{{.Name}}">Type</label>
      <div class="input-frame">
        <select class="input" {{template "field-attributes" .}}>
          {{range listReleaseTypes}}<option value="{{.}}" {{if eq . $field.Value}}selected{{end}}>{{getReleaseTypeLabel .}}</option>{{end}}
        </select>
        {{template "icon" "chevron-down"}}
      </div>
      {{template "field-error" .}}
    </div>
    {{end}}
    {{with .GetField "distributorId"}}
    <div class="field">
      <label for="{{.Name}}">Distributor</label>
      <div class="input-frame">
        <select class="input" {{template "field-attributes" .}}>
          <option value="">Same as artist</option>
          {{template "distributor-options" .}}
        </select>
        {{template "icon" "chevron-down"}}
      </div>
      {{template "field-error" .}}
    </div>
    {{end}}
  </div>
</section>
{{end}}

{{define "track"}}
<div class="track-fields">
  <div class="field">
    <label for="{{.Title.Name}}">Track {{.Number}}<span class="visually-hidden"> title</span></label>
    <input class="input" dir="auto" value="{{.Title.Value}}" autocomplete="off" {{if .HasFocus}}autofocus{{end}} {{template "field-attributes" .Title}}>
    {{template "field-error" .Title}}
  </div>
  <div class="field">
    <label for="{{.ISRC.Name}}"><span class="visually-hidden">Track {{.Number}} </span>ISRC</label>
    <input class="input" value="{{.ISRC.Value}}" autocomplete="off" autocapitalize="characters" spellcheck="false" {{template "field-attributes" .ISRC}}>
    {{template "field-error" .ISRC}}
  </div>
</div>
{{end}}
