// Command feltvern runs the Feltvern server and its operator commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"

	"feltvern.no/server/internal/application"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/postgres"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	root := &cobra.Command{Use: "feltvern", Short: "The Feltvern server", SilenceUsage: true}
	root.AddCommand(newServeCommand(), newCreateCompanyCommand(), newInvalidateCursorsCommand(), newReadDataSheetCommand())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := root.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

// runWithDependencies migrates and opens the database at DATABASE_URL, and closes it after operation.
func runWithDependencies(operation func(application.Dependencies) error) error {
	database, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	if err := postgres.ApplyMigrations(database.URL); err != nil {
		return err
	}
	db, err := postgres.Open(database.URL)
	if err != nil {
		return err
	}
	defer postgres.Close(db)
	return operation(application.Dependencies{
		DB: db, Now: time.Now, Hasher: auth.NewPasswordHasher(bcrypt.DefaultCost), Logger: slog.Default(),
	})
}
