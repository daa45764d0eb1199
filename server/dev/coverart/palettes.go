package coverart

// rgb is an opaque colour in the form 0xRRGGBB.
type rgb uint32

// RGBA implements color.Color.
func (color rgb) RGBA() (red, green, blue, alpha uint32) {
	expandChannel := func(shift int) uint32 { return (uint32(color) >> shift & 0xff) * 0x101 }
	return expandChannel(16), expandChannel(8), expandChannel(0), 0xffff
}

type palette struct {
	background rgb
	primary    rgb
	accent     rgb
}

var palettes = map[string]palette{
	"apricot":  {0xf7b47c, 0x6b2d45, 0xfff1dc},
	"blush":    {0xf3cfc6, 0x1f4e5f, 0xe4573d},
	"cobalt":   {0x1d3fbb, 0xf4efe6, 0xff8a5c},
	"dusk":     {0x12263a, 0xbc4b51, 0xf4a259},
	"ember":    {0xd9482b, 0x2a1a1f, 0xffd9a8},
	"forest":   {0x17362c, 0x6fa586, 0xf2d680},
	"glacier":  {0xcfe4ec, 0x35608a, 0xf26b5b},
	"graphite": {0x23252b, 0xe9e4da, 0xef4b4b},
	"lagoon":   {0x0b3c49, 0xc5d8d1, 0xf4a259},
	"lilac":    {0xcdb8e9, 0x43307a, 0xfff3c4},
	"mint":     {0xa9dcc5, 0x16494a, 0xfff8e7},
	"mustard":  {0xe8c547, 0x30323d, 0x5c80bc},
	"neon":     {0x1a1238, 0xe0479e, 0x55dde0},
	"paper":    {0xf2e8dc, 0x2e5266, 0xe4572e},
	"plum":     {0x2d1e2f, 0x9c4f73, 0xf7b32b},
	"violet":   {0x7678ed, 0x3d348b, 0xf18701},
}
