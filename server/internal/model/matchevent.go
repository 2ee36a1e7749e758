package model

import (
	"time"

	"github.com/google/uuid"
)

// MatchEventType is the kind of a MatchEvent.
type MatchEventType string

// The values of MatchEventType.
const (
	EventStart    MatchEventType = "start"
	EventPause    MatchEventType = "pause"
	EventResume   MatchEventType = "resume"
	EventHalfTime MatchEventType = "halftime"
	EventEnd      MatchEventType = "end"
	EventGoal     MatchEventType = "goal"
	EventCard     MatchEventType = "card"
	EventUndo     MatchEventType = "undo"
)

// IsClockEvent reports whether events of this type start or stop the match clock.
func (t MatchEventType) IsClockEvent() bool {
	return t != EventGoal && t != EventCard && t != EventUndo
}

// Team is a side of a fixture.
type Team string

// The values of Team.
const (
	TeamHome Team = "home"
	TeamAway Team = "away"
)

// MatchEvent is one entry of a fixture's append-only log. A field that its Type does not use is zero.
type MatchEvent struct {
	ID            uuid.UUID
	FixtureID     uuid.UUID
	Sequence      int
	RefereeUserID *uuid.UUID
	Type          MatchEventType
	ClockSeconds  int
	DeviceTime    time.Time
	Team          Team
	CardColour    string
	// PlayerLabel is "#<number>" for a player who is not on the roster.
	PlayerLabel string
	PlayerKind  PersonKind
	PersonColumns
	TargetEventID *uuid.UUID
}
