package coverart

import "math"

var motifs = map[string]func(*canvas, palette){
	"arches":    drawArches,
	"crescent":  drawCrescent,
	"diagonal":  drawDiagonal,
	"dots":      drawDots,
	"dunes":     drawDunes,
	"equalizer": drawEqualizer,
	"mountains": drawMountains,
	"rays":      drawRays,
	"rings":     drawRings,
	"sails":     drawSails,
	"squares":   drawSquares,
	"stairs":    drawStairs,
	"sunset":    drawSunset,
	"waves":     drawWaves,
}

var middle = point{0.5, 0.5}

func drawArches(surface *canvas, colors palette) {
	for index, color := range []rgb{colors.primary, colors.background, colors.accent, colors.background, colors.primary} {
		radius := 0.36 - 0.068*float64(index)
		surface.fillCircle(color, point{0.5, 0.52}, radius)
		surface.fillRectangle(color, 0.5-radius, 0.52, 2*radius, 0.48)
	}
}

func drawCrescent(surface *canvas, colors palette) {
	surface.fillCircle(colors.accent, point{0.46, 0.52}, 0.32)
	surface.fillCircle(colors.background, point{0.59, 0.43}, 0.28)
	for index, center := range []point{{0.66, 0.4}, {0.83, 0.2}, {0.14, 0.16}, {0.87, 0.8}} {
		surface.fillCircle(colors.primary, center, 0.05-0.01*float64(index))
	}
}

func drawDiagonal(surface *canvas, colors palette) {
	surface.fillPolygon(colors.primary, point{1, 0}, point{1, 1}, point{0, 1})
	surface.fillCircle(colors.accent, middle, 0.2)
}

func drawDots(surface *canvas, colors palette) {
	for index := range 16 {
		column, row := float64(index%4), float64(index/4)
		color := colors.primary
		if index == 10 {
			color = colors.accent
		}
		surface.fillCircle(color, point{0.17 + 0.21*column, 0.17 + 0.21*row}, 0.028+0.011*(column+row))
	}
}

func drawDunes(surface *canvas, colors palette) {
	surface.fillCircle(colors.accent, point{0.32, 0.36}, 0.17)
	for index, color := range []rgb{colors.primary, colors.background, colors.primary, colors.accent} {
		layer := float64(index)
		surface.fillBand(color, 1, func(x float64) float64 { return 0.5 + 0.125*layer + 0.07*math.Sin(5*x+0.9*layer) })
	}
}

func drawEqualizer(surface *canvas, colors palette) {
	for index, height := range []float64{0.1, 0.34, 0.2, 0.62, 0.42, 0.24, 0.08} {
		color, x := colors.primary, 0.17+0.11*float64(index)
		if index == 3 {
			color = colors.accent
		}
		surface.fillRectangle(color, x-0.035, 0.5-height/2, 0.07, height)
		surface.fillCircle(color, point{x, 0.5 - height/2}, 0.035)
		surface.fillCircle(color, point{x, 0.5 + height/2}, 0.035)
	}
}

func drawMountains(surface *canvas, colors palette) {
	surface.fillCircle(colors.accent, point{0.72, 0.3}, 0.14)
	surface.fillPolygon(colors.primary, point{0, 1}, point{0.4, 0.25}, point{0.64, 0.8}, point{0.78, 0.62}, point{1, 1})
}

func drawRays(surface *canvas, colors palette) {
	center := point{0.5, 0.64}
	for index := range 12 {
		start := (float64(index) - 0.25) / 12
		surface.fillPolygon(colors.primary, center, getPointOnCircle(center, 1, start), getPointOnCircle(center, 1, start+1.0/24))
	}
	surface.fillCircle(colors.background, center, 0.24)
	surface.fillCircle(colors.accent, center, 0.19)
}

func drawRings(surface *canvas, colors palette) {
	for index, color := range []rgb{colors.accent, colors.background, colors.accent, colors.background} {
		surface.fillCircle(color, point{0.38 + 0.07*float64(index), 0.5}, 0.44-0.12*float64(index))
	}
}

func drawSails(surface *canvas, colors palette) {
	surface.fillPolygon(colors.accent, point{0.53, 0.12}, point{0.84, 0.66}, point{0.53, 0.66})
	surface.fillPolygon(colors.primary, point{0.49, 0.26}, point{0.49, 0.66}, point{0.2, 0.66})
	for _, top := range []float64{0.74, 0.86} {
		surface.fillBand(colors.primary, 0.05, func(x float64) float64 { return top + 0.016*math.Sin(22*x) })
	}
}

func drawSquares(surface *canvas, colors palette) {
	surface.fillRectangle(colors.primary, 0.18, 0.18, 0.44, 0.44)
	surface.fillRectangle(colors.accent, 0.4, 0.4, 0.44, 0.44)
}

func drawStairs(surface *canvas, colors palette) {
	for index := range 5 {
		step := float64(index)
		surface.fillRectangle(colors.primary, 0.2*step, 0.86-0.14*step, 1-0.2*step, 0.14*(step+1))
	}
	surface.fillCircle(colors.accent, point{0.33, 0.33}, 0.14)
}

func drawSunset(surface *canvas, colors palette) {
	surface.fillCircle(colors.accent, point{0.5, 0.56}, 0.26)
	for index := range 4 {
		surface.fillRectangle(colors.primary, 0, 0.58+0.1*float64(index), 1, 0.07)
	}
}

func drawWaves(surface *canvas, colors palette) {
	for index, color := range []rgb{colors.primary, colors.primary, colors.accent, colors.primary, colors.primary} {
		top := 0.18 + 0.15*float64(index)
		surface.fillBand(color, 0.045, func(x float64) float64 { return top - 0.06*math.Sin(2*math.Pi*x) })
	}
}
