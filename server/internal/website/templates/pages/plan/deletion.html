{{define "title"}}Delete my account{{end}}

{{define "content"}}
<a class="button button-text back-link" href="/web/plan">{{template "icon" "arrow-left"}}Plan</a>
<h1>Delete my account</h1>
<div class="panel stack">
  <ul class="bullets">
    <li>Checks and alerts stop now, and you’re signed out everywhere.</li>
    <li>On {{formatDay .Data}}, your artists, releases, alerts and reports are erased for good.</li>
    <li>Until then, you can sign in here to cancel.</li>
    <li>Your music stays on the streaming platforms.</li>
  </ul>
</div>
<form class="stack" method="post" action="/web/plan/deletion">
  {{with .Form.GetField "confirmation"}}
  <div class="field">
    <label for="{{.Name}}">Type DELETE to confirm</label>
    <input class="input" value="{{.Value}}" autocomplete="off" autocapitalize="characters" spellcheck="false" required {{template "field-attributes" .}}>
    {{template "field-error" .}}
  </div>
  {{end}}
  <div class="actions">
    <button class="button button-danger">Delete my account</button>
    <a class="button button-quiet" href="/web/plan">Cancel</a>
  </div>
</form>
{{end}}
