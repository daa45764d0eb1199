{{define "title"}}Choose your distributor{{end}}

{{define "content"}}
<div class="stack stack-tight">
  <h1>Choose your distributor</h1>
  <p class="secondary">Who delivers <strong><bdi>{{.Data.Name}}</bdi></strong> to the platforms? We use this to address your reports, and never contact them for you.</p>
</div>
<form method="post" action="{{getArtistPath .Data.ID}}/distributor">
  <fieldset class="panel stack" {{if .IsReadOnly}}disabled{{end}}>
    {{template "distributor-field" .Form.GetField "distributorId"}}
    <div class="actions"><button class="button button-filled">Save and continue</button></div>
  </fieldset>
</form>
{{end}}
