{{define "title"}}Import releases{{end}}

{{define "content"}}
{{$path := getArtistPath .Data.Artist.ID}}
<div class="stack stack-tight">
  <h1>Import releases</h1>
  <p class="secondary">For <strong><bdi>{{.Data.Artist.Name}}</bdi></strong>. You’ll see a preview before anything is added.</p>
</div>
{{with .Data.UnfinishedImportID}}
<div class="message tone-grey">{{template "icon" "information-outline"}}<div>You have an unfinished import. <a href="/web/imports/{{.}}">Continue it</a></div></div>
{{end}}
<nav class="segments" aria-label="Ways to import">
  <a href="{{$path}}/import/link" {{if eq .Data.Method "link"}}aria-current="true"{{end}}>Link</a>
  <a href="{{$path}}/import/upcs" {{if eq .Data.Method "upcs"}}aria-current="true"{{end}}>UPC list</a>
  <a href="{{$path}}/import/file" {{if eq .Data.Method "file"}}aria-current="true"{{end}}>File</a>
</nav>
<form method="post" action="{{$path}}/import/{{.Data.Method}}" {{if eq .Data.Method "file"}}enctype="multipart/form-data"{{end}}>
  <fieldset class="stack" {{if .IsReadOnly}}disabled{{end}}>
    {{if eq .Data.Method "link"}}{{template "link-method" .}}{{else if eq .Data.Method "upcs"}}{{template "upc-method" .}}{{else}}{{template "file-method" .}}{{end}}
    <div class="actions"><button class="button button-filled">{{template "icon" "magnify"}}Find releases</button></div>
  </fieldset>
</form>
<ul class="panel list">
  {{if eq .Data.Method "file"}}
  <li>
    <a class="row" href="/web/catalog-template" download>
      {{template "icon" "download"}}
      <span class="row-body"><span class="row-title">Download the template</span><span class="caption">A spreadsheet to fill in, one row per track</span></span>
    </a>
  </li>
  {{end}}
  <li>
    <a class="row" href="{{$path}}/releases/new">
      {{template "icon" "plus"}}
      <span class="row-body"><span class="row-title">Add a release by hand</span><span class="caption">For one that’s upcoming or already gone</span></span>
      {{template "icon" "chevron-right"}}
    </a>
  </li>
</ul>
{{end}}

{{define "link-method"}}
<div class="field">
  <label for="link">Artist or album link</label>
  {{template "link-input" .Form.GetField "link"}}
</div>
<p class="caption">Open your artist page in Spotify, Apple Music, Deezer or TIDAL, choose Share, and copy the link.</p>
{{end}}

{{define "upc-method"}}
{{with .Form.GetField "upcs"}}
<div class="field">
  <label for="{{.Name}}">UPCs</label>
  <textarea class="input" rows="6" placeholder="One per line" spellcheck="false" required {{template "field-attributes" .}}>{{.Value}}</textarea>
  {{template "field-error" .}}
</div>
{{end}}
<p class="caption">A UPC is a release’s 12- or 13-digit barcode. Your distributor shows it on each release’s page.</p>
{{end}}

{{define "file-method"}}
{{with .Form.GetField "file"}}
<div class="field">
  <div class="file-area">
    {{template "icon" "file-table-outline"}}
    <label for="{{.Name}}">CSV, TSV, TXT or XLSX file, <span class="no-wrap">up to 50 MB</span></label>
    <input type="file" accept=".csv,.tsv,.txt,.xlsx,text/*" data-max-bytes="{{$.Data.MaxFileBytes}}" data-too-large-message="{{$.Data.TooLargeMessage}}" required {{template "field-attributes" .}}>
  </div>
  {{template "field-error" .}}
</div>
{{end}}
<p class="caption">Use a label sheet, or a sales report from DistroKid, TuneCore, CD Baby, Symphonic, Amuse, LANDR or Bandcamp. We read only the releases and tracks, and never keep the file.</p>
{{end}}
