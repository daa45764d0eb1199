{{/* Mail clients drop most stylesheet rules, so the light theme is inline and only the dark theme needs the stylesheet. */}}
{{define "header" -}}
<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Subject}}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #000000 !important; color: #ffffff !important; }
      .panel { background: #15191a !important; }
      .divider { border-color: #2c3334 !important; }
      .secondary { color: #a3adae !important; }
      .link { color: #84c7c9 !important; }
      .button { background: #5f9ea0 !important; color: #000000 !important; }
      .danger { color: #f4685e !important; }
      .warning { color: #e0ae2f !important; }
      .success { color: #4cc38a !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #ffffff;">
  <div class="page" style="max-width: 560px; margin: 0 auto; padding: 24px 16px 32px; background: #ffffff; color: #0b0f10; font: 16px/22px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; word-break: break-word;">
    <table role="presentation" cellpadding="0" cellspacing="0">
      <tr>
        <td>
          <div style="border: 2px solid #5f9ea0; border-radius: 50%;">
            <div style="width: 10px; height: 10px; border: 8px solid #15191a; border-radius: 50%; background: #5f9ea0;"></div>
          </div>
        </td>
        <td style="padding-left: 10px; font-size: 20px; font-weight: 300;">Stillspin</td>
      </tr>
    </table>
{{- end}}

{{define "heading" -}}
<h1 style="margin: 32px 0 8px; font-size: 30px; line-height: 36px; font-weight: 300;">{{.}}</h1>
{{- end}}

{{define "button" -}}
<a class="button" href="{{.URL}}" style="display: block; margin-top: 16px; padding: 13px 16px; border-radius: 4px; background: #2c6e70; color: #ffffff; font-weight: 500; text-align: center; text-decoration: none;">{{.Label}}</a>
{{- end}}

{{define "footer" -}}
    <p class="secondary divider" style="margin: 32px 0 0; padding-top: 16px; border-top: 1px solid #d5dddd; color: #525e5f; font-size: 14px; line-height: 19px;">
      Stillspin never asks for your streaming passwords and never contacts a distributor or platform for you.
      {{- with .UnsubscribeURL}}
      <br><br>You get this email because email alerts are on. <a class="link" href="{{.}}" style="color: #256466;">Turn off email alerts</a>
      {{- end}}
    </p>
  </div>
</body>
</html>
{{- end}}
