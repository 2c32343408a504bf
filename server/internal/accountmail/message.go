package accountmail

import (
	"embed"
	"errors"
	"fmt"
	"strings"
	"text/template"

	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/mail"
)

//go:embed templates
var templateFiles embed.FS

// templates are named <language>.<purpose>.<subject|body>.
var templates = template.Must(template.ParseFS(templateFiles, "templates/*"))

type templateData struct {
	User              *company.User
	CompanyName, Code string
}

func renderMessage(purpose auth.CodePurpose, data templateData) (mail.Message, error) {
	prefix := fmt.Sprintf("%s.%s.", data.User.Language, purpose)
	var subject, body strings.Builder
	err := errors.Join(templates.ExecuteTemplate(&subject, prefix+"subject", data), templates.ExecuteTemplate(&body, prefix+"body", data))
	return mail.Message{To: data.User.Email, Subject: subject.String(), Body: body.String()}, err
}
