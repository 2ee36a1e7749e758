package admincli

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
)

const columnPadding = 2

func (i *invocation) printLine(format string, args ...any) {
	fmt.Fprintf(&i.output, format+"\n", args...)
}

// printTable prints aligned columns. headers holds the space-separated column names.
func printTable[Item any](call *invocation, headers string, items []Item, getCells func(Item) []any) error {
	lines := []string{strings.ReplaceAll(headers, " ", "\t")}
	for _, item := range items {
		var cells []string
		for _, cell := range getCells(item) {
			cells = append(cells, fmt.Sprint(cell))
		}
		lines = append(lines, strings.Join(cells, "\t"))
	}
	table := tabwriter.NewWriter(&call.output, 0, 0, columnPadding, ' ', 0)
	if _, err := io.WriteString(table, strings.Join(lines, "\n")+"\n"); err != nil {
		return fmt.Errorf("write table: %w", err)
	}
	return table.Flush()
}

func formatBool(value bool) string {
	if value {
		return "yes"
	}
	return "no"
}
