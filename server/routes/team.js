import { Router } from "express";

export const createTeamRouter = () => Router();
