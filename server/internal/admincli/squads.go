package admincli

import "github.com/spf13/cobra"

func newSquadsCommand(connect Connector) *cobra.Command {
	return newGroup("squads", "Manage squads and their members", newAddMemberCommand(connect))
}
