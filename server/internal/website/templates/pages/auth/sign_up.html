{{define "title"}}Create your account{{end}}

{{define "content"}}
<div class="stack hero">
  {{template "disc"}}
  <h1>Create your account</h1>
  <p class="secondary">Stillspin tells you when a release is taken down, changes, or isn’t yours.</p>
  <ul class="chips" aria-label="Platforms we watch">
    {{range listPlatforms}}<li>{{template "icon" .}}<span class="visually-hidden">{{.DisplayName}}</span></li>{{end}}
  </ul>
</div>
<form class="stack" method="post" action="/web/sign-up">
  {{template "email-field" .Form.GetField "email"}}
  <button class="button button-filled">Email me a code</button>
  <p class="status">{{template "icon" "information-outline"}}<span>Free for {{getTrialDayCount}} days. No card and no password.</span></p>
  <a class="button button-text" href="/web/sign-in">Already have an account? Sign in</a>
</form>
{{end}}
