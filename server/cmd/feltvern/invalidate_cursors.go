package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"feltvern.no/server/internal/application"
)

func newInvalidateCursorsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "invalidate-cursors",
		Short: "Make every phone pull everything and send back what a restored backup lacks",
		Long:  "Run it after restoring a backup and before starting the server. Repeating it is safe.",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDependencies(func(dependencies application.Dependencies) error {
				companyCount, err := application.NewEngine(dependencies).InvalidateCursors(command.Context())
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "Invalidated the cursors of %d companies\n", companyCount)
				return err
			})
		},
	}
}
