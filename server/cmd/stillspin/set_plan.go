package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/model"
)

type planFlags struct {
	email    string
	planName string
	status   string
}

func newSetPlanCommand() *cobra.Command {
	var flags planFlags
	command := &cobra.Command{
		Use:     "set-plan",
		Short:   "Set an account's plan name and status",
		Example: "  stillspin set-plan --email owner@label.example --plan Label --status active",
		Args:    cobra.NoArgs,
		RunE:    func(command *cobra.Command, _ []string) error { return runSetPlan(command, flags) },
	}
	command.Flags().StringVar(&flags.email, "email", "", "the account's email address")
	command.Flags().StringVar(&flags.planName, "plan", "", "the plan name that the user sees; unchanged when omitted")
	command.Flags().StringVar(&flags.status, "status", "", "trial, active, past_due, canceled or none")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	cobra.CheckErr(command.MarkFlagRequired("status"))
	return command
}

func runSetPlan(command *cobra.Command, flags planFlags) error {
	application, _, err := openApp(command)
	if err != nil {
		return err
	}
	defer application.Close()
	if err := application.Accounts.SetPlan(command.Context(), flags.email, flags.planName, model.PlanStatus(flags.status)); err != nil {
		return fmt.Errorf("set plan of %s: %w", flags.email, err)
	}
	command.Printf("The plan status of %s is now %s.\n", flags.email, flags.status)
	return nil
}
