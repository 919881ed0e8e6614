package account

import (
	"context"

	"github.com/hibiken/asynq"

	"versicle/server/internal/jobs"
	"versicle/server/internal/mail"
)

const (
	sendNoticeTask = "mail:notice"
	sendResetTask  = "mail:password-reset"
	// maxMailRetries spans about an hour with asynq's default backoff.
	maxMailRetries = 7
)

// mailRequest is the input of an operation that causes a mail.
type mailRequest[T any] struct {
	AcceptLanguage string `header:"Accept-Language" maxLength:"1000" doc:"Selects the language of the mail."`
	Body           T
}

func (s *service) registerTasks() {
	s.Jobs.Schedule("@daily", "account:delete-expired-resets", s.deleteExpiredResets)
	if s.Sender != nil {
		jobs.Handle(s.Jobs, jobs.DefaultQueue, sendNoticeTask, s.Sender.Send)
		jobs.Handle(s.Jobs, jobs.DefaultQueue, sendResetTask, s.sendPasswordReset)
	}
}

// enqueueNotice queues a mail about a change that is already committed, so a failure is only logged.
func (s *service) enqueueNotice(ctx context.Context, message mail.Message) {
	if s.Sender == nil {
		return
	}
	if _, err := s.Jobs.Enqueue(ctx, sendNoticeTask, message, asynq.MaxRetry(maxMailRetries)); err != nil {
		s.Logger.Warn("mail was not queued", "kind", message.Kind, "error", err)
	}
}
