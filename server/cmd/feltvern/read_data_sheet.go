package main

import (
	"github.com/spf13/cobra"

	"feltvern.no/server/internal/datasheet"
)

func newReadDataSheetCommand() *cobra.Command {
	return &cobra.Command{
		Use:   datasheet.WorkerCommand,
		Short: "Print as JSON the hazard label of the PDF on standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return datasheet.RunWorker(command.Context(), command.InOrStdin(), command.OutOrStdout())
		},
	}
}
