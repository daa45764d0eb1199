package coverart

import (
	"image"
	"image/draw"
	"math"

	"github.com/samber/lo"
	"golang.org/x/image/vector"
)

const (
	sizePixels        = 400
	curveSegmentCount = 128
)

// point is a position in the unit square, with the origin at the top left.
type point struct{ x, y float64 }

// canvas fills anti-aliased shapes.
type canvas struct {
	image      *image.RGBA
	rasterizer vector.Rasterizer
}

func newCanvas(background rgb) *canvas {
	pixels := image.NewRGBA(image.Rect(0, 0, sizePixels, sizePixels))
	draw.Draw(pixels, pixels.Bounds(), image.NewUniform(background), image.Point{}, draw.Src)
	return &canvas{image: pixels}
}

func (canvas *canvas) fillPolygon(color rgb, vertices ...point) {
	canvas.rasterizer.Reset(sizePixels, sizePixels)
	canvas.rasterizer.MoveTo(float32(vertices[0].x*sizePixels), float32(vertices[0].y*sizePixels))
	for _, vertex := range vertices[1:] {
		canvas.rasterizer.LineTo(float32(vertex.x*sizePixels), float32(vertex.y*sizePixels))
	}
	canvas.rasterizer.ClosePath()
	canvas.rasterizer.Draw(canvas.image, canvas.image.Bounds(), image.NewUniform(color), image.Point{})
}

func (canvas *canvas) fillRectangle(color rgb, left, top, width, height float64) {
	right, bottom := left+width, top+height
	canvas.fillPolygon(color, point{left, top}, point{right, top}, point{right, bottom}, point{left, bottom})
}

func (canvas *canvas) fillCircle(color rgb, center point, radius float64) {
	canvas.fillPolygon(color, sampleCurve(func(turnFraction float64) point {
		return getPointOnCircle(center, radius, turnFraction)
	})...)
}

// fillBand fills the area from the graph of getTop down by thickness, across the whole width.
func (canvas *canvas) fillBand(color rgb, thickness float64, getTop func(x float64) float64) {
	topEdge := sampleCurve(func(x float64) point { return point{x, getTop(x)} })
	bottomEdge := sampleCurve(func(distance float64) point { return point{1 - distance, getTop(1-distance) + thickness} })
	canvas.fillPolygon(color, append(topEdge, bottomEdge...)...)
}

// sampleCurve evaluates getPoint from 0 to 1.
func sampleCurve(getPoint func(float64) point) []point {
	return lo.Times(curveSegmentCount+1, func(index int) point { return getPoint(float64(index) / curveSegmentCount) })
}

func getPointOnCircle(center point, radius, turnFraction float64) point {
	sine, cosine := math.Sincos(2 * math.Pi * turnFraction)
	return point{center.x + radius*cosine, center.y + radius*sine}
}
