{{define "title"}}Sign in{{end}}

{{define "content"}}
<div class="stack hero">
  {{template "disc"}}
  <h1 class="wordmark"><span class="visually-hidden">Sign in to </span>Stillspin</h1>
  <p class="secondary">Know when your music goes missing,<br>before your listeners do.</p>
</div>
<form class="stack" method="post" action="/web/sign-in">
  <input type="hidden" name="next" value="{{(.Form.GetField "next").Value}}">
  {{template "email-field" .Form.GetField "email"}}
  <button class="button button-filled">Email me a code</button>
  <a class="button button-text" href="/web/sign-up{{with (.Form.GetField "email").Value}}?email={{.}}{{end}}">New here? Create an account</a>
</form>
{{end}}
