package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

// AuthenticateToken returns the caller of an access token. Role and account state are read
// from the database, so a change to either takes effect on the next request.
func (s *Service) AuthenticateToken(ctx context.Context, accessToken string) (access.Actor, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return access.Actor{}, errInvalidToken
	}
	return s.findActor(s.db.WithContext(ctx), claims.SessionID)
}

func (s *Service) signAccessToken(userID, sessionID string) (string, error) {
	claims := accessClaims{SessionID: sessionID, RegisteredClaims: jwt.RegisteredClaims{
		Subject:   userID,
		IssuedAt:  jwt.NewNumericDate(s.now()),
		ExpiresAt: jwt.NewNumericDate(s.now().Add(accessTokenLifetime)),
	}}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret)
}

func (s *Service) findActor(db *gorm.DB, sessionID string) (access.Actor, error) {
	var row struct {
		access.Actor
		Active bool
	}
	result := db.Table("sessions").Select("sessions.id AS session_id, user_id, company_id, role, active").
		Joins("JOIN users ON users.id = user_id").
		Where("sessions.id = ? AND expires_at > ?", sessionID, s.now()).Find(&row)
	switch {
	case result.Error != nil:
		return access.Actor{}, fmt.Errorf("read session: %w", result.Error)
	case result.RowsAffected == 0:
		return access.Actor{}, errInvalidToken
	case !row.Active:
		return access.Actor{}, errAccountDisabled
	}
	return row.Actor, nil
}
