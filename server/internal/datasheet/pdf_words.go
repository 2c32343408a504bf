package datasheet

import (
	"math"
	"unicode"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

const (
	maxPageCharacterCount = 20_000
	// PDFium reports a hyphen that ends a line as this character, and omits the line break.
	lineEndHyphen = '\x02'
	// minAngleCosine admits slanted type, but not watermarks or text along a margin.
	minAngleCosine = 0.9
)

type textPage struct {
	instance  pdfium.Pdfium
	reference references.FPDF_TEXTPAGE
}

// readWords returns the horizontal words of a page in the order of its content stream.
func readWords(instance pdfium.Pdfium, source requests.Page) ([]word, error) {
	loaded, err := instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: source})
	if err != nil {
		return nil, err
	}
	defer func() { _, _ = instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage}) }()
	text := textPage{instance: instance, reference: loaded.TextPage}
	characters, err := text.readCharacters()
	if err != nil {
		return nil, err
	}
	var words []word
	start := 0
	for index, character := range append(characters, ' ') {
		end := index
		if character == lineEndHyphen {
			characters[index], end = '-', index+1
		} else if unicode.IsPrint(character) && character != ' ' {
			continue
		}
		if end > start {
			next, isHorizontal, err := text.locateWord(characters, start, end)
			if err != nil {
				return nil, err
			}
			if isHorizontal {
				words = append(words, next)
			}
		}
		start = index + 1
	}
	return words, nil
}

func (p textPage) readCharacters() ([]rune, error) {
	counted, err := p.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: p.reference})
	if err != nil {
		return nil, err
	}
	if counted.Count > maxPageCharacterCount {
		return nil, errTooComplex
	}
	var characters []rune
	for index := range counted.Count {
		character, err := p.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: p.reference, Index: index})
		if err != nil {
			return nil, err
		}
		// Some fonts map their visible hyphen to the soft or the non-breaking one.
		if unicode.Is(unicode.Hyphen, rune(character.Unicode)) {
			character.Unicode = '-'
		}
		characters = append(characters, rune(character.Unicode))
	}
	return characters, nil
}

func (p textPage) locateWord(characters []rune, start, end int) (located word, isHorizontal bool, err error) {
	angle, err := p.instance.FPDFText_GetCharAngle(&requests.FPDFText_GetCharAngle{TextPage: p.reference, Index: start})
	if err != nil {
		return word{}, false, err
	}
	first, err := p.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: p.reference, Index: start})
	if err != nil {
		return word{}, false, err
	}
	last, err := p.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: p.reference, Index: end - 1})
	if err != nil {
		return word{}, false, err
	}
	return word{
		cell:   cell{text: string(characters[start:end]), left: float64(first.Rect.Left), right: float64(last.Rect.Right)},
		y:      -float64(first.Rect.Top+first.Rect.Bottom) / 2,
		height: float64(first.Rect.Top - first.Rect.Bottom),
	}, math.Cos(float64(angle.CharAngle)) > minAngleCosine, nil
}
