package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const (
	codeLifetime   = 10 * time.Minute
	codeValueCount = 1_000_000
)

// Flow is the form in which a user enters an email address and a code.
type Flow int

const (
	// FlowApp refuses an account that is pending deletion.
	FlowApp Flow = iota
	// FlowWebsite admits such an account, so that the user can cancel the deletion.
	FlowWebsite
	// FlowSignUp is FlowWebsite, and creates a missing account once the code is verified.
	FlowSignUp
)

func (flow Flow) getAudience() Audience {
	if flow == FlowApp {
		return AudienceApp
	}
	return AudienceWebsite
}

// RequestCode emails a new code, which replaces the address's previous one.
func (s *Service) RequestCode(ctx context.Context, flow Flow, emailText, clientIP string) error {
	email, err := model.ParseEmail(emailText)
	if err != nil {
		return err
	}
	// This limit comes before the lookup, so that it also slows a search for registered addresses.
	if err := s.limitClientRequests(ctx, clientIP); err != nil {
		return err
	}
	if flow != FlowSignUp {
		if _, err := getAdmittedAccount(ctx, s.store, flow, email); err != nil {
			return err
		}
	}
	if err := s.limitAddressRequests(ctx, email); err != nil {
		return err
	}
	return s.sendCode(ctx, email)
}

// sendCode stores the code last, so that a failed resend leaves the previous one valid.
func (s *Service) sendCode(ctx context.Context, email string) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := s.mailer.SendSignInCode(ctx, email, code); err != nil {
		return fmt.Errorf("%w: %w", ErrMailUnavailable, err)
	}
	stored := model.SignInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.now().Add(codeLifetime)}
	// A delivered code must work even if the client has disconnected.
	return s.store.ReplaceSignInCode(context.WithoutCancel(ctx), stored)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// VerifyCode exchanges the address's newest code, once, for a session.
func (s *Service) VerifyCode(ctx context.Context, flow Flow, emailText, code string) (Grant, error) {
	email, err := model.ParseEmail(emailText)
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	// A wrong code must commit its failure count, so it is not the transaction's error.
	var wrongCode *WrongCodeError
	err = s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		stored, err := s.lockUsableCode(ctx, tx, email)
		if err != nil {
			return err
		}
		if !hmac.Equal(stored.CodeHash, s.hashCode(email, code)) {
			wrongCode, err = s.recordFailure(ctx, tx, stored)
			return err
		}
		grant, err = s.redeemCode(ctx, tx, flow, email)
		return err
	})
	if err != nil {
		return Grant{}, err
	}
	if wrongCode != nil {
		return Grant{}, wrongCode
	}
	return grant, nil
}

func (s *Service) lockUsableCode(ctx context.Context, tx *store.Store, email string) (model.SignInCode, error) {
	stored, err := tx.LockSignInCode(ctx, email)
	if err != nil {
		return stored, replaceNotFound(err, ErrCodeExpired)
	}
	if err := s.limitAttempts(ctx, tx, stored); err != nil {
		return stored, err
	}
	if !s.now().Before(stored.ExpiresAt) {
		return stored, ErrCodeExpired
	}
	return stored, nil
}

func (s *Service) redeemCode(ctx context.Context, tx *store.Store, flow Flow, email string) (Grant, error) {
	if err := tx.DeleteSignInCode(ctx, email); err != nil {
		return Grant{}, err
	}
	account, err := getAdmittedAccount(ctx, tx, flow, email)
	if errors.Is(err, ErrAccountNotFound) && flow == FlowSignUp {
		account = model.NewAccount(email)
		err = tx.CreateAccount(ctx, &account)
	}
	if err != nil {
		return Grant{}, err
	}
	return s.createSession(ctx, tx, flow.getAudience(), model.Session{AccountID: account.ID})
}

func getAdmittedAccount(ctx context.Context, database *store.Store, flow Flow, email string) (model.Account, error) {
	account, err := database.GetAccountByEmail(ctx, email)
	if err != nil {
		return account, replaceNotFound(err, ErrAccountNotFound)
	}
	if !flow.getAudience().admitsAccount(account) {
		return account, ErrDeletionPending
	}
	return account, nil
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying all of them.
func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.codeKey)
	hash.Write([]byte(email + " " + code))
	return hash.Sum(nil)
}
