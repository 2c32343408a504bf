package site

import (
	"cmp"
	"crypto/rand"
	"crypto/subtle"
	"math"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

const defaultRadiusM = 200

// Site is a workplace of a project, where people check in.
type Site struct {
	recordsync.Metadata
	ProjectID    string  `json:"projectId"`
	Name         string  `json:"name"`
	Address      string  `json:"address"`
	ClientName   string  `json:"clientName"`
	Lat          float64 `json:"lat"`
	Lng          float64 `json:"lng"`
	RadiusM      int     `json:"radiusM"`
	CodeRevision int     `json:"codeRevision"`
	QRToken      string  `json:"qrToken,omitempty"`
}

// GetEntityName implements recordsync.Record.
func (*Site) GetEntityName() string { return "site" }

// getDistanceM rounds to whole metres as the app does, so that the two agree at the boundary.
func (s *Site) getDistanceM(lat, lng float64) int {
	return int(math.Round(geo.DistanceHaversine(orb.Point{s.Lng, s.Lat}, orb.Point{lng, lat})))
}

func (s *Site) hasToken(token string) bool {
	return subtle.ConstantTimeCompare([]byte(s.QRToken), []byte(token)) == 1
}

func newSiteEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Site]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		Redact:    redactSite,
		WriteRole: access.Supervisor,
		Authorize: authorizeSite,
		Apply:     applySite,
	})
}

func redactSite(actor access.Actor, site *Site) {
	if !actor.HasRole(access.Supervisor) {
		site.QRToken = ""
	}
}

func authorizeSite(tx *recordsync.Tx, write *recordsync.Write[Site]) error {
	if write.IsDelete() {
		return requireNoCheckIns(tx, &CheckIn{SiteID: write.Current.ID})
	}
	return nil
}

func applySite(_ *recordsync.Tx, write *recordsync.Write[Site]) error {
	next, payload := write.Next, write.Payload
	next.ProjectID, next.Name = payload.ProjectID, strings.TrimSpace(payload.Name)
	next.Address, next.ClientName = strings.TrimSpace(payload.Address), strings.TrimSpace(payload.ClientName)
	next.Lat, next.Lng = payload.Lat, payload.Lng
	next.RadiusM = cmp.Or(payload.RadiusM, next.RadiusM, defaultRadiusM)
	if write.IsCreate() || payload.CodeRevision > next.CodeRevision {
		next.CodeRevision, next.QRToken = payload.CodeRevision, rand.Text()
	}
	return nil
}
