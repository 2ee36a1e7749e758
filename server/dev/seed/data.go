package seed

import (
	"strings"
)

// homeClubIndex is the club of every test login.
const homeClubIndex = 0

type club struct {
	locality  string
	squadName string
	venue     string
	address   string
}

var clubs = []club{
	{"Bayside", "Bayside Strollers", "Bayside Oval", "14 Foreshore Road, Bayside"},
	{"Redgum", "Redgum Ramblers", "Redgum Reserve", "2 Sawmill Street, Redgum"},
	{"Northcliff", "Northcliff Nomads", "Northcliff Park", "80 Lookout Drive, Northcliff"},
	{"Wattle Park", "Wattle Park", "Wattle Park Fields", "5 Acacia Avenue, Wattle Park"},
	{"Old Quarry", "Old Quarry FC", "Quarry Reserve", "31 Bluestone Lane, Old Quarry"},
	{"Harbour", "Harbour Amblers", "Harbour Green", "9 Wharf Parade, Harbour"},
	{"Millbrook", "Millbrook Seniors", "Mill Lane", "60 Mill Lane, Millbrook"},
	{"Eastlake", "Eastlake United", "Eastlake Sports Centre", "120 Lakeside Way, Eastlake"},
}

type grade struct {
	name string
	// squadSuffix follows the club's locality. Without one, the squad has the club's squadName.
	squadSuffix string
	// dayOffset is the number of days from today to the grade's current round.
	dayOffset  int
	firstHour  int
	adultCount int
}

var (
	mainGrade   = grade{name: "Over 60s", firstHour: 9, adultCount: 10}
	familyGrade = grade{name: "Walking Families", squadSuffix: "Family", dayOffset: 1, firstHour: 13, adultCount: 6}
	grades      = []grade{
		mainGrade,
		{name: "Over 70s", squadSuffix: "Veterans", dayOffset: 4, firstHour: 10, adultCount: 8},
		familyGrade,
	}
)

func (g grade) getSquadName(squadClub club) string {
	if g.squadSuffix == "" {
		return squadClub.squadName
	}
	return squadClub.locality + " " + g.squadSuffix
}

// The two lengths are coprime, so stepping through both lists repeats no full name.
var (
	givenNames = strings.Fields(`Colin Anh Des Bev Graham Rosa Keith Noeline Sanjay Lorraine Frank Mei Barry
		Judith Nick Sandra Alan Fatima Ron Carmel Ian Glenys Luis`)
	familyNames = strings.Fields(`Petrakis Tran Whitlock Hargreaves McAllister Bianchi Osei Fitzgerald Rao
		Kowalski Lindqvist Chen O'Rourke Feldman Haddad Murray Pereira`)
)
