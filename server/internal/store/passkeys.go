package store

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// CreatePasskey inserts passkey. It returns ErrDuplicate when the credential is registered.
func (s *Store) CreatePasskey(ctx context.Context, passkey model.Passkey) error {
	return wrapError(s.db.WithContext(ctx).Create(&passkey).Error, "create passkey %s", passkey.ID)
}

// ListPasskeys returns the account's passkeys, oldest first.
func (s *Store) ListPasskeys(ctx context.Context, accountID string) ([]model.Passkey, error) {
	var passkeys []model.Passkey
	err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Order("created_at, id").Find(&passkeys).Error
	return passkeys, wrapError(err, "list passkeys of account %s", accountID)
}

// GetPasskeyByCredentialID returns the passkey that an authenticator knows as credentialID.
func (s *Store) GetPasskeyByCredentialID(ctx context.Context, credentialID []byte) (model.Passkey, error) {
	var passkey model.Passkey
	err := s.db.WithContext(ctx).Where("credential_id = ?", credentialID).Take(&passkey).Error
	return passkey, wrapError(err, "get passkey by credential ID")
}

// UpdatePasskeyUse writes the credential and the time of its last use.
func (s *Store) UpdatePasskeyUse(ctx context.Context, passkey model.Passkey) error {
	result := s.db.WithContext(ctx).Select("credential", "last_used_at").Updates(&passkey)
	return wrapError(requireAffectedRow(result), "update passkey %s", passkey.ID)
}

// DeletePasskey deletes one of the account's passkeys.
func (s *Store) DeletePasskey(ctx context.Context, accountID, passkeyID string) error {
	result := s.db.WithContext(ctx).Where("id = ? AND account_id = ?", passkeyID, accountID).Delete(&model.Passkey{})
	return wrapError(requireAffectedRow(result), "delete passkey %s", passkeyID)
}

// CreatePasskeyChallenge inserts challenge.
func (s *Store) CreatePasskeyChallenge(ctx context.Context, challenge model.PasskeyChallenge) error {
	return wrapError(s.db.WithContext(ctx).Create(&challenge).Error, "create passkey challenge")
}

// ConsumePasskeyChallenge deletes and returns a challenge that has not expired at now.
func (s *Store) ConsumePasskeyChallenge(ctx context.Context, challengeID string, now time.Time) (model.PasskeyChallenge, error) {
	var challenge model.PasskeyChallenge
	result := s.db.WithContext(ctx).Clauses(clause.Returning{}).Where("id = ? AND expires_at > ?", challengeID, now).Delete(&challenge)
	return challenge, wrapError(requireAffectedRow(result), "consume passkey challenge %s", challengeID)
}
