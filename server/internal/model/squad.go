package model

import (
	"time"

	"github.com/google/uuid"
)

// MembershipStatus is the state of a ClubMembership.
type MembershipStatus string

// The values of MembershipStatus.
const (
	MembershipPending  MembershipStatus = "pending"
	MembershipApproved MembershipStatus = "approved"
	MembershipRejected MembershipStatus = "rejected"
)

// ClubMembership links a user to a club. A user has at most one.
type ClubMembership struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	ClubID       uuid.UUID
	MemberNumber string
	Status       MembershipStatus
	CreatedAt    time.Time
}

// Child is a player with no credentials. A child's club is the parent's club.
type Child struct {
	ID           uuid.UUID
	ParentUserID uuid.UUID
	Name         string
	BirthYear    int
}

// PersonKind tells a user from a child.
type PersonKind string

// The values of PersonKind.
const (
	PersonUser  PersonKind = "user"
	PersonChild PersonKind = "child"
)

// PersonRef identifies a user or a child.
type PersonRef struct {
	Kind PersonKind
	ID   uuid.UUID
}

// PersonColumns stores a PersonRef as two foreign keys, of which one is set.
type PersonColumns struct {
	UserID  *uuid.UUID
	ChildID *uuid.UUID
}

// ToColumns returns the stored form of the reference.
func (p PersonRef) ToColumns() PersonColumns {
	if p.Kind == PersonChild {
		return PersonColumns{ChildID: &p.ID}
	}
	return PersonColumns{UserID: &p.ID}
}

// SquadMember puts a person in a squad. It exists only while the user, or the child's parent,
// has an approved ClubMembership.
type SquadMember struct {
	SquadID uuid.UUID
	PersonColumns
	IsConvenor bool
}

// RosterEntry is a row of the roster_entries view: a SquadMember with the person's name.
type RosterEntry struct {
	SquadID    uuid.UUID
	PersonKind PersonKind
	PersonID   uuid.UUID
	PersonName string
	// AccountUserID is the user who answers for the person: the adult, or the child's parent.
	AccountUserID uuid.UUID
	IsConvenor    bool
}

// GetPerson returns the reference to the entry's person.
func (e RosterEntry) GetPerson() PersonRef {
	return PersonRef{Kind: e.PersonKind, ID: e.PersonID}
}
