package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and two-character classes.
const (
	uniqueViolation           = "23505"
	characterNotInRepertoire  = "22021"
	untranslatableCharacter   = "22P05"
	idleTransactionTimeout    = "25P03"
	connectionExceptionClass  = "08"
	transactionRollbackClass  = "40"
	insufficientResourceClass = "53"
	operatorInterventionClass = "57"
)

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	return hasState(err, uniqueViolation)
}

// IsInvalidText reports whether PostgreSQL rejected a string that it cannot store.
func IsInvalidText(err error) bool {
	return hasState(err, characterNotInRepertoire, untranslatableCharacter)
}

// IsTransient reports whether err is a lost connection, timeout or deadlock, so that a retry can succeed.
func IsTransient(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded) ||
		hasState(err, idleTransactionTimeout, connectionExceptionClass, transactionRollbackClass, insufficientResourceClass, operatorInterventionClass)
}

func hasState(err error, prefixes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.ContainsFunc(prefixes, func(prefix string) bool {
		return strings.HasPrefix(postgresError.Code, prefix)
	})
}
