package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// sessionLifetime counts from the last refresh.
const sessionLifetime = 90 * 24 * time.Hour

// Tokens are the credentials of a session.
type Tokens struct {
	AccessToken  string `json:"accessToken"`
	RefreshToken string `json:"refreshToken"`
}

type session struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
}

type refreshToken struct {
	TokenHash string `gorm:"primaryKey"`
	// ParentHash identifies the token that was exchanged for this one.
	ParentHash string
	SessionID  string
}

// RefreshTokens exchanges a refresh token for new tokens. The exchanged token stays valid
// until one of its successors is used, because the response may be lost.
func (s *Service) RefreshTokens(ctx context.Context, token string) (Tokens, error) {
	var tokens Tokens
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		stored := refreshToken{TokenHash: hashText(token)}
		if err := db.Take(&stored).Error; errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidToken
		} else if err != nil {
			return fmt.Errorf("read refresh token: %w", err)
		}
		actor, err := s.findActor(db, stored.SessionID)
		if err != nil {
			return err
		}
		if err := db.Updates(&session{ID: stored.SessionID, ExpiresAt: s.now().Add(sessionLifetime)}).Error; err != nil {
			return fmt.Errorf("extend session: %w", err)
		}
		err = db.Where("session_id = ? AND ? NOT IN (token_hash, parent_hash)", stored.SessionID, stored.TokenHash).
			Delete(&refreshToken{}).Error
		if err != nil {
			return fmt.Errorf("revoke earlier refresh tokens: %w", err)
		}
		tokens, err = s.issueTokens(db, actor.UserID, stored.SessionID, stored.TokenHash)
		return err
	})
	return tokens, err
}

// LogOut ends the session of a refresh token. An unknown token is not an error.
func (s *Service) LogOut(ctx context.Context, token string) error {
	db := s.db.WithContext(ctx)
	sessionID := db.Model(&refreshToken{}).Select("session_id").Where("token_hash = ?", hashText(token))
	return db.Where("id = (?)", sessionID).Delete(&session{}).Error
}

func (s *Service) startSession(db *gorm.DB, userID string) (Tokens, error) {
	newSession := session{ID: uuid.NewString(), UserID: userID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := db.Create(&newSession).Error; err != nil {
		return Tokens{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueTokens(db, userID, newSession.ID, "")
}

func (s *Service) issueTokens(db *gorm.DB, userID, sessionID, parentHash string) (Tokens, error) {
	token := rand.Text()
	if err := db.Create(&refreshToken{TokenHash: hashText(token), ParentHash: parentHash, SessionID: sessionID}).Error; err != nil {
		return Tokens{}, fmt.Errorf("store refresh token: %w", err)
	}
	accessToken, err := s.signAccessToken(userID, sessionID)
	return Tokens{AccessToken: accessToken, RefreshToken: token}, err
}
