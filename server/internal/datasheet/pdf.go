package datasheet

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

const (
	maxPageCount = 8
	// A running header is known by its repetition, and the first page often has another.
	minPageCount         = 3
	maxPDFiumMemoryBytes = 128 << 20
	wasmPageBytes        = 64 << 10
)

// startPDFium uses the interpreter, which finishes a sheet before the compiler would have started.
func startPDFium(ctx context.Context) (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{
		Context:  ctx,
		MaxTotal: 1,
		// The default mounts the whole file system.
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard,
		Stderr:   io.Discard,
		RuntimeConfig: wazero.NewRuntimeConfigInterpreter().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithMemoryLimitPages(maxPDFiumMemoryBytes / wasmPageBytes).
			WithDebugInfoEnabled(false),
	})
}

// readPages returns the text of the first pages of a PDF, as far as section 3.
func readPages(ctx context.Context, content []byte) ([]page, error) {
	pool, err := startPDFium(ctx)
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	defer pool.Close()
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("instantiate PDFium: %w", err)
	}
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content})
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return nil, errEncrypted
	}
	if err != nil {
		return nil, errUnreadable
	}
	counted, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return nil, errUnreadable
	}
	var pages []page
	for index := range min(counted.PageCount, maxPageCount) {
		words, err := readWords(instance, requests.Page{ByIndex: &requests.PageByIndex{Document: opened.Document, Index: index}})
		if errors.Is(err, pdfiumerrors.ErrPage) {
			return nil, errUnreadable
		}
		if err != nil {
			// PDFium traps when an allocation exceeds maxPDFiumMemoryBytes.
			return nil, errTooComplex
		}
		pages = append(pages, layOutWords(words))
		if len(pages) >= minPageCount && hasHeading(pages, compositionHeading) {
			return pages, nil
		}
	}
	// A label that continues past maxPageCount would be returned incomplete.
	if counted.PageCount > maxPageCount && hasHeading(pages, hazardsHeading) && !hasHeading(pages, otherHazardsHeading) {
		return nil, errTooComplex
	}
	return pages, nil
}

func hasHeading(pages []page, expected heading) bool {
	return slices.ContainsFunc(slices.Concat(pages...), expected.matchesLine)
}
