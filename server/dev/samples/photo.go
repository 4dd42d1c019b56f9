// Package samples generates the files that the demo workspace and the tests upload.
package samples

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"
)

type rgb [3]float64

// mixColors moves from base to target by amount, which is clamped to 0 to 1.
func mixColors(base, target rgb, amount float64) rgb {
	amount = min(max(amount, 0), 1)
	for index := range base {
		base[index] += (target[index] - base[index]) * amount
	}
	return base
}

// sphere is measured in image heights.
type sphere struct {
	centerX, bottomY, radius float64
	color                    rgb
}

var (
	shadowColor    = rgb{70, 35, 25}
	highlightColor = rgb{255, 250, 240}
	// spheres is ordered from back to front.
	spheres = []sphere{
		{centerX: 0.98, bottomY: 0.74, radius: 0.15, color: rgb{20, 150, 140}},
		{centerX: 0.63, bottomY: 0.80, radius: 0.25, color: rgb{249, 115, 22}},
		{centerX: 0.33, bottomY: 0.86, radius: 0.11, color: rgb{250, 240, 225}},
	}
)

// DrawPhoto returns a JPEG of three spheres on a studio backdrop.
func DrawPhoto(width, height int) ([]byte, error) {
	photo := image.NewRGBA(image.Rect(0, 0, width, height))
	pixelSize := 1 / float64(height)
	for row := range height {
		for column := range width {
			pixel := shadePixel(float64(column)*pixelSize, float64(row)*pixelSize, pixelSize)
			photo.SetRGBA(column, row, color.RGBA{R: uint8(pixel[0]), G: uint8(pixel[1]), B: uint8(pixel[2]), A: math.MaxUint8})
		}
	}
	var content bytes.Buffer
	err := jpeg.Encode(&content, photo, &jpeg.Options{Quality: 90})
	return content.Bytes(), err
}

func shadePixel(x, y, pixelSize float64) rgb {
	wall := mixColors(rgb{255, 226, 196}, rgb{240, 178, 140}, 0.45*x+0.5*y)
	pixel := mixColors(wall, rgb{253, 236, 218}, (y-0.6)*30)
	for _, s := range spheres {
		shadowDistance := math.Hypot((x-s.centerX)/s.radius-0.35, (y-s.bottomY)/s.radius*4.5)
		pixel = mixColors(pixel, shadowColor, 0.55*(1-shadowDistance/1.3))

		normalX, normalY := (x-s.centerX)/s.radius, (y-s.bottomY)/s.radius+1
		if coverage := (1 - math.Hypot(normalX, normalY)) * s.radius / pixelSize; coverage > 0 {
			lightDistance := math.Hypot(normalX+0.4, normalY+0.45)
			surface := mixColors(s.color, shadowColor, 0.22*lightDistance*lightDistance)
			surface = mixColors(surface, highlightColor, 0.7*math.Exp(-7*lightDistance*lightDistance))
			pixel = mixColors(pixel, surface, coverage)
		}
	}
	return pixel
}
