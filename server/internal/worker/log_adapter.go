package worker

import (
	"fmt"
	"log/slog"
	"os"
)

// logAdapter writes asynq's messages to the structured log.
type logAdapter struct{}

func (logAdapter) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (logAdapter) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (logAdapter) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (logAdapter) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }

func (l logAdapter) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}
