{{template "header" .}}
{{range $index, $section := .Content.Sections}}
<div class="divider" style="margin-top: 32px;{{if $index}} padding-top: 32px; border-top: 1px solid #d5dddd;{{end}}">
  <p class="{{.Tone}}" style="margin: 0; color: {{.GetColor}}; font-size: 14px; line-height: 19px; font-weight: 500;"><span aria-hidden="true">●&nbsp;</span> {{.Label}}</p>
  <h1 style="margin: 8px 0 16px; font-size: 30px; line-height: 36px; font-weight: 300;">{{.Title}}</h1>
  <table role="presentation" class="panel" width="100%" cellpadding="0" cellspacing="0" style="border-radius: 8px; background: #f1f4f4;">
    <tr>
      {{- with .CoverURL}}
      <td width="56" style="padding: 12px 0 12px 12px;"><img src="{{.}}" alt="" width="56" height="56" style="display: block; border-radius: 4px;"></td>
      {{- end}}
      <td style="padding: 12px 16px;">
        <div style="font-size: 17px; font-weight: 500;">{{$.Content.ArtistName}}</div>
        <div class="secondary" style="color: #525e5f; font-size: 14px; line-height: 19px;">{{.Summary}}</div>
      </td>
    </tr>
  </table>
  {{- if .Rows}}
  {{template "section-label" .RowsHeading}}
  <div class="panel" style="padding: 0 16px; border-radius: 8px; background: #f1f4f4;">
    <table width="100%" cellpadding="0" cellspacing="0" style="border-collapse: collapse; table-layout: fixed; font-size: 14px; line-height: 19px;">
      {{- range $rowIndex, $row := .Rows}}
      <tr{{if $rowIndex}} class="divider" style="border-top: 1px solid #d5dddd;"{{end}}>
        <th scope="row" width="44%" align="left" valign="top" style="padding: 12px 12px 12px 0; font-weight: 500;">{{.Label}}</th>
        <td align="right" style="padding: 12px 0;">
          {{- with .PreviousValue}}<del class="secondary" style="color: #525e5f;">{{.}}</del><br>{{end}}
          {{- if .URL}}<a class="link" href="{{.URL}}" style="color: #256466;">{{.Value}}</a>{{else}}{{.Value}}{{end -}}
        </td>
      </tr>
      {{- end}}
      {{- with .OmittedRowCount}}
      <tr class="divider" style="border-top: 1px solid #d5dddd;">
        <td colspan="2" class="secondary" style="padding: 12px 0; color: #525e5f;">And {{.}} more in the app</td>
      </tr>
      {{- end}}
    </table>
  </div>
  {{- end}}
  {{- with .Advice}}
  {{template "section-label" "Next step"}}
  <p style="margin: 0;">{{.}}</p>
  {{- end}}
  {{template "button" .Link}}
</div>
{{end}}
{{with .Content.OmittedItemCount}}
<p class="panel" style="margin: 32px 0 0; padding: 16px; border-radius: 8px; background: #f1f4f4;">This check found {{.}} more. Open Stillspin to see everything.</p>
{{end}}
{{template "footer" .}}

{{define "section-label" -}}
<h2 class="secondary" style="margin: 24px 0 8px; color: #525e5f; font-size: 12px; line-height: 16px; font-weight: 500; letter-spacing: 1px; text-transform: uppercase;">{{.}}</h2>
{{- end}}
