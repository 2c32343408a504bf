package media

import (
	"bufio"
	"errors"
	"io"
	"net/http"
	"path"

	"github.com/gabriel-vasile/mimetype"

	"feltvern.no/server/internal/apperror"
)

const signatureLength = 16

var contentTypesByExtension = map[string]string{".jpg": "image/jpeg", ".png": "image/png", ".pdf": "application/pdf"}

// GetContentType returns the MIME type of the file with the given key.
func GetContentType(key string) string {
	return contentTypesByExtension[path.Ext(key)]
}

// checkSignature refuses content whose first bytes are not those of the key's file type.
func checkSignature(key string, content *bufio.Reader) error {
	signature, err := content.Peek(signatureLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return err
	}
	if detected := mimetype.Detect(signature); !detected.Is(GetContentType(key)) {
		return apperror.New(http.StatusUnsupportedMediaType, "unsupported_media", "",
			"the content is %s, expected %s", detected, GetContentType(key))
	}
	return nil
}
