package thread

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
)

// Page is a run of messages with the reader's cursors.
type Page struct {
	Messages []Message
	HasMore  bool
	// Sequence is where the next request for changes starts.
	Sequence     int64
	ReadPosition int64
}

// pageRow is a message with the reader's cursors. An empty page has one row with a zero Message.
type pageRow struct {
	Message
	LastSequence int64
	ReadPosition int64
}

type pageQuery struct {
	sql      string
	pageSize int
}

// newPageQuery builds one statement, so that the membership, cursors and messages are from one snapshot.
func newPageQuery(cursorCondition, order string, pageSize int) pageQuery {
	return pageQuery{pageSize: pageSize, sql: fmt.Sprintf(`
		WITH reader AS (
			SELECT squad_id, last_sequence, position AS read_position
			FROM squad_members LEFT JOIN threads USING (squad_id) LEFT JOIN read_markers USING (squad_id, user_id)
			WHERE user_id = ? AND squad_id = ?
		)
		SELECT page.*, last_sequence, read_position FROM reader LEFT JOIN LATERAL (
			SELECT %[1]s FROM messages WHERE squad_id = reader.squad_id AND %[2]s ORDER BY %[3]s LIMIT %[4]d
		) page ON true
		ORDER BY %[3]s`, messageColumns, cursorCondition, order, pageSize+1)}
}

func readPage(db *gorm.DB, query pageQuery, userID, squadID uuid.UUID, cursor int64) (Page, error) {
	rows, err := database.FindRows[pageRow](db.Raw(query.sql, userID, squadID, cursor))
	if err != nil {
		return Page{}, err
	}
	if len(rows) == 0 {
		return Page{}, buildNonMemberRefusal(db, userID)
	}

	page := Page{
		Messages:     make([]Message, 0, len(rows)),
		HasMore:      len(rows) > query.pageSize,
		Sequence:     rows[0].LastSequence,
		ReadPosition: rows[0].ReadPosition,
	}
	for _, row := range rows[:min(len(rows), query.pageSize)] {
		if row.ID != uuid.Nil {
			page.Messages = append(page.Messages, row.Message)
		}
	}
	return page, nil
}
