package main

import (
	"bufio"
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"feltvern.no/server/internal/account"
	"feltvern.no/server/internal/application"
)

func newCreateCompanyCommand() *cobra.Command {
	var details account.NewCompany
	command := &cobra.Command{
		Use:   "create-company",
		Short: "Create a company and its administrator, whose password is one line of standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			lines := bufio.NewScanner(command.InOrStdin())
			if !lines.Scan() {
				return errors.New("standard input has no line, expected the administrator's password")
			}
			details.AdminPassword = lines.Text()
			return runWithDependencies(func(dependencies application.Dependencies) error {
				accounts := application.NewAccountService(application.NewEngine(dependencies), dependencies.Hasher)
				admin, err := accounts.CreateCompany(command.Context(), details)
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "Created company %s with administrator %s\n", admin.CompanyID, admin.Email)
				return err
			})
		},
	}
	addRequiredFlag(command, &details.Name, "name", "company name")
	addRequiredFlag(command, &details.OrgNumber, "org-number", "nine-digit organisation number")
	addRequiredFlag(command, &details.AdminName, "admin-name", "administrator's name")
	addRequiredFlag(command, &details.AdminEmail, "admin-email", "administrator's e-mail address")
	return command
}

func addRequiredFlag(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}
