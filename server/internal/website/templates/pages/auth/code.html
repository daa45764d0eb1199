{{define "title"}}Check your email{{end}}

{{define "content"}}
<a class="button button-text back-link" href="{{if .Data.IsSignUp}}/web/sign-up{{else}}/web/sign-in?next={{.Data.NextPath}}{{end}}">{{template "icon" "arrow-left"}}Use another email</a>
<div class="stack stack-tight">
  <h1>Check your email</h1>
  <p class="secondary">Enter the 6-digit code we sent to<br><strong>{{.Data.Email}}</strong></p>
</div>
<form class="stack" method="post" action="/web/code">
  {{with .Form.GetField "code"}}
  <div class="field">
    <label for="{{.Name}}">Code</label>
    <input class="input input-code" inputmode="numeric" value="{{.Value}}" autocomplete="one-time-code" required {{if not .Error}}autofocus{{end}} {{template "field-attributes" .}}>
    {{template "field-error" .}}
  </div>
  {{end}}
  <button class="button button-filled">{{if .Data.IsSignUp}}Create account{{else}}Sign in{{end}}</button>
  <button class="button button-text" formaction="/web/code/resend" formnovalidate>Send a new code</button>
</form>
{{end}}
