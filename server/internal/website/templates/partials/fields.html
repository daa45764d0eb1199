{{/* The argument of each template is a field. */}}

{{define "field-attributes" -}}
id="{{.Name}}" name="{{.Name}}" {{if .Error}}aria-invalid="true" aria-describedby="{{.Name}}-error" autofocus=""{{end}}
{{- end}}

{{define "field-error"}}
{{if .Error}}<p class="status tone-red" id="{{.Name}}-error" role="alert">{{template "icon" "alert-circle-outline"}}<span>{{.Error}}</span></p>{{end}}
{{end}}

{{define "email-field"}}
<div class="field">
  <label for="{{.Name}}">Email</label>
  <div class="input-frame">
    {{template "icon" "email-outline"}}
    <input class="input" type="email" value="{{.Value}}" placeholder="you@example.com" autocomplete="email" autocapitalize="none" required {{template "field-attributes" .}}>
  </div>
  {{template "field-error" .}}
</div>
{{end}}

{{define "link-input"}}
<div class="input-frame">
  {{template "icon" "link-variant"}}
  <input class="input" inputmode="url" value="{{.Value}}" placeholder="open.spotify.com/artist/…" autocomplete="off" autocapitalize="none" spellcheck="false" required {{template "field-attributes" .}}>
</div>
{{template "field-error" .}}
{{end}}

{{define "distributor-options"}}
{{range listDistributors}}<option value="{{.ID}}" {{if eq .ID $.Value}}selected{{end}}>{{.Name}}</option>{{end}}
{{end}}

{{define "distributor-field"}}
<div class="field">
  <label for="{{.Name}}">Distributor</label>
  <div class="input-frame">
    <select class="input" {{template "field-attributes" .}}>
      {{if not .Value}}<option value="">Choose a distributor</option>{{end}}
      {{template "distributor-options" .}}
    </select>
    {{template "icon" "chevron-down"}}
  </div>
  {{template "field-error" .}}
</div>
{{end}}

{{define "artist-name-field"}}
<div class="field">
  <label for="{{.Name}}">Artist name</label>
  <input class="input" dir="auto" value="{{.Value}}" placeholder="As shown on the platforms" autocomplete="off" required {{template "field-attributes" .}}>
  {{template "field-error" .}}
</div>
{{end}}
