{{define "title"}}Artists{{end}}

{{define "content"}}
{{if .Data}}
<h1>Artists</h1>
{{else}}
<div class="stack stack-tight">
  <h1>Add an artist</h1>
  <p class="secondary">Whose music should we watch? You can add more artists later.</p>
</div>
{{end}}
<form method="post" action="/web/artists">
  <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
    {{with .Form.GetField "name"}}
    <div class="field">
      <label for="{{.Name}}">Artist name</label>
      <input class="input" dir="auto" value="{{.Value}}" placeholder="As it appears on the platforms" autocomplete="off" required {{template "field-attributes" .}}>
      {{template "field-error" .}}
    </div>
    {{end}}
    <div class="actions"><button class="button {{if not .Data}}button-filled{{end}}">{{template "icon" "plus"}}Add artist</button></div>
  </fieldset>
</form>
{{with .Data}}
<section>
  <h2 class="section-label">{{formatCount (len .) "artist"}}</h2>
  <ul class="list">
    {{range .}}
    {{$status := .GetStatus $.Account $.Now}}
    <li>
      <a class="row" href="/web/artists/{{.ID}}">
        {{template "cover" getCoverPath .CoverKey}}
        <span class="row-body">
          <span class="row-title"><bdi>{{.Name}}</bdi></span>
          <span class="caption">
            {{if not .ReleaseCount}}No releases imported yet
            {{else}}
            <span class="dot tone-{{$status}}"></span>
            {{if eq $status "grey"}}Monitoring is off{{else if .OpenAlertCount}}{{formatCount .OpenAlertCount "open alert"}}{{else}}No open alerts{{end}}
            · {{formatCount .ReleaseCount "release"}}
            {{end}}
          </span>
        </span>
        {{template "icon" "chevron-right"}}
      </a>
    </li>
    {{end}}
  </ul>
</section>
{{end}}
{{end}}
