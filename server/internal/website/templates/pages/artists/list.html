{{define "title"}}Artists{{end}}

{{define "content"}}
{{with .Data}}
<div class="stack">
  <div class="spread">
    <h1>Artists</h1>
    {{if not $.IsReadOnly}}<a class="button" href="#name">{{template "icon" "plus"}}New artist</a>{{end}}
  </div>
  <ul class="list">
    {{range .}}
    {{$status := .GetStatus $.Account $.Now}}
    <li>
      <a class="row" href="{{getArtistPath .ID}}">
        {{template "cover" getCoverPath .CoverKey}}
        <span class="row-body">
          <span class="row-title"><bdi>{{.Name}}</bdi></span>
          <span class="caption">
            {{if not .ReleaseCount}}No releases imported yet
            {{else}}
            <span class="dot tone-{{$status}}"></span>
            {{if eq $status "grey"}}Monitoring is off
            {{else if .OpenAlertCount}}{{formatCount .OpenAlertCount "open alert"}}
            {{else if or .HasCheckFailed (.IsCheckOverdue $.Account $.Now)}}Checks aren’t getting through
            {{else}}No open alerts{{end}}
            · {{formatCount .ReleaseCount "release"}}
            {{end}}
          </span>
        </span>
        {{template "icon" "chevron-right"}}
      </a>
    </li>
    {{end}}
  </ul>
</div>
{{else}}
<div class="stack stack-tight">
  <h1>Add an artist</h1>
  <p class="secondary">Whose music should we watch? You can add more artists later.</p>
</div>
{{end}}
<form class="stack" method="post" action="/web/artists">
  {{if .Data}}<h2 class="section-label">New artist</h2>{{end}}
  <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
    {{template "artist-name-field" .Form.GetField "name"}}
    <div class="actions"><button class="button button-filled">Add artist</button></div>
  </fieldset>
</form>
{{end}}
