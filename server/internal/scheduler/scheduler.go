// Package scheduler runs periodic jobs.
package scheduler

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"
)

// Job is periodic work. Every replica runs every job, so Run must be idempotent.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunJobs runs each job at once and then at its interval, until ctx is cancelled.
func RunJobs(ctx context.Context, logger *slog.Logger, jobs ...Job) error {
	scheduler, err := gocron.NewScheduler()
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	for _, job := range jobs {
		task := gocron.NewTask(func(jobContext context.Context) {
			if err := job.Run(jobContext); err != nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if _, err := scheduler.NewJob(gocron.DurationJob(job.Interval), task, gocron.WithStartAt(gocron.WithStartImmediately())); err != nil {
			return fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return scheduler.Shutdown()
}
