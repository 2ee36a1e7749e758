package model

import (
	"time"

	"github.com/google/uuid"
)

// Answer says whether a person can play.
type Answer string

// The values of Answer.
const (
	AnswerYes   Answer = "yes"
	AnswerNo    Answer = "no"
	AnswerMaybe Answer = "maybe"
)

// Availability holds a person's answer for a fixture and, independently, the convenor's selection.
type Availability struct {
	FixtureID uuid.UUID
	PersonColumns
	Answer      *Answer
	AnsweredAt  *time.Time
	SetByUserID *uuid.UUID
	Selected    bool
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}
