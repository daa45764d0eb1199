{{/* The argument is a model.AlertGroup. */}}
{{define "alert-label"}}
<span class="status status-label tone-{{getAlertTone .}}">
  {{template "icon" (getAlertIcon .Type)}}
  {{getTypeLabel .Type}} · {{if eq .State "resolved"}}Resolved{{else if eq .State "dismissed"}}Dismissed{{else}}{{getSeverityLabel .Severity}}{{end}}
</span>
{{end}}

{{/* The argument is a model.Alert. */}}
{{define "evidence"}}
{{$isMove := eq .Type "move_mismatch"}}
<dl class="list">
  {{range listEvidence .}}
  {{if .PreviousValue}}
  <div class="change">
    <dt>{{.Label}}</dt>
    <dd>
      <div>
        {{if $isMove}}<p class="caption">Expected</p><bdi>{{.PreviousValue}}</bdi>
        {{else}}<p class="caption">Before</p><del dir="auto">{{.PreviousValue}}</del>{{end}}
      </div>
      {{template "icon" "arrow-right"}}
      <div><p class="caption">{{if $isMove}}Found{{else}}Now{{end}}</p><ins dir="auto">{{.Value}}</ins></div>
    </dd>
  </div>
  {{else}}
  <div class="row fact">
    <dt>{{.Label}}</dt>
    <dd>
      {{if .URL}}<a href="{{.URL}}" target="_blank" rel="noreferrer">{{template "icon" $.Platform}}<bdi>{{.Value}}</bdi>{{template "icon" "open-in-new"}}</a>
      {{else}}<bdi>{{.Value}}</bdi>{{end}}
    </dd>
  </div>
  {{end}}
  {{end}}
</dl>
{{end}}
