package api

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/reference"
)

func (s *server) ListDistributors(context.Context, contract.ListDistributorsRequestObject) (contract.ListDistributorsResponseObject, error) {
	return contract.ListDistributors200JSONResponse{Items: convertItems(reference.Distributors, convertDistributor)}, nil
}

func (s *server) ListPlatforms(context.Context, contract.ListPlatformsRequestObject) (contract.ListPlatformsResponseObject, error) {
	return contract.ListPlatforms200JSONResponse{Items: convertItems(reference.Platforms, s.convertPlatform)}, nil
}

func convertDistributor(distributor reference.Distributor) contract.Distributor {
	return contract.Distributor{
		ID:           distributor.ID,
		Name:         distributor.Name,
		SupportEmail: lo.EmptyableToPtr(distributor.SupportEmail),
		SupportURL:   lo.EmptyableToPtr(distributor.SupportURL),
	}
}

func (s *server) convertPlatform(platform reference.Platform) contract.Platform {
	return contract.Platform{
		Code:                platform.Code,
		IsEnabled:           lo.HasKey(s.Clients, platform.Code),
		Dashboard:           contract.DashboardLink{Label: platform.DashboardLabel, URL: platform.DashboardURL},
		CopyrightChannel:    convertReportChannel(platform.CopyrightChannel),
		WrongProfileChannel: convertReportChannel(platform.WrongProfileChannel),
	}
}

func convertReportChannel(channel reference.ReportChannel) contract.ReportChannel {
	return contract.ReportChannel{Email: lo.EmptyableToPtr(channel.Email), URL: lo.EmptyableToPtr(channel.URL)}
}
